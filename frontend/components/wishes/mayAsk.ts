import { attempt } from '@/components/guests/attempt';
import { Refusal } from '@/domain/event/refusal';
import type { Edit, EventDocument } from '@/domain/event/schema';
import { obstaclesCaused } from '@/domain/wishes/obstacles';
import type { Translate } from '@/locales';
import { confirm } from '@/stores/dialog';
import { showToast } from '@/stores/toast';

const MOST_EXPLAINED = 3;

/** Explains an edit that is refused, and asks before one that leaves a wish or a reservation unable to hold. */
export async function mayAsk(doc: EventDocument, edit: Edit, t: Translate): Promise<boolean> {
  const after = attempt(() => edit(doc));
  if (after instanceof Refusal) {
    showToast(after.explain(t), { tone: 'danger' });
    return false;
  }
  const obstacles = obstaclesCaused(doc, after);
  if (obstacles.length === 0) return true;
  const reasons = obstacles
    .slice(0, MOST_EXPLAINED)
    .map(({ describe, explain }) => `${t('circles.quoted', { wish: describe(t) })}\n${explain(t)}`);
  return confirm({
    title: t('circles.obstacle.title', { count: obstacles.length }),
    message: reasons.join('\n\n'),
    label: t('circles.obstacle.keep'),
    destructive: true,
  });
}
