import type { EventDocument, Guest } from '@/domain/event/schema';
import type { Landing } from '@/domain/floorPlan/people/landing';
import { isClash, type Suitability } from '@/domain/floorPlan/people/suitability';
import { fullName } from '@/domain/guests/names';
import { describeFit, swapGuests } from '@/domain/seating/byHand';
import { describeFinding, issuesCaused } from '@/domain/seating/rules';
import type { Translate } from '@/locales';
import type { Tone } from '@/theme';

export interface LandingWords {
  /** What letting go does. */
  action: string;
  /** What speaks for or against it. */
  remark?: { text: string; tone: Tone };
}

const TONES = { suits: 'success', possible: 'quiet', poor: 'warning', clash: 'danger' } as const;

/** The gravest thing against a table, or else the best for it. */
function reasonFor(doc: EventDocument, fit: Suitability, t: Translate): string | undefined {
  const breaks = fit.verdict === 'clash' ? fit.breaks.filter(isClash) : fit.breaks;
  const { against, inFavour } = describeFit(doc, { ...fit, breaks }, t);
  return against.at(0) ?? inFavour.at(0);
}

/** Without `suitability` it says only what happens. */
export function describeLanding(
  doc: EventDocument,
  guests: readonly Guest[],
  landing: Landing | null,
  suitability: ReadonlyMap<string, Suitability> | undefined,
  t: Translate,
): LandingWords {
  if (!landing) return { action: t('roomPlan.carry.hint') };
  if (landing.kind === 'unseat') return { action: t('seating.action.unseat') };
  const { table, seatIndex } = landing;
  const fit = suitability?.get(table.id);
  const reason = fit && !fit.isPresent && reasonFor(doc, fit, t);
  const remark = reason ? { text: reason, tone: TONES[fit.verdict] } : undefined;

  if (landing.kind === 'swap') {
    const action = t('roomPlan.carry.swap', { name: fullName(landing.partner) });
    if (!fit) return { action };
    // A swap moves the other guest too, so it is judged by what it leaves.
    const after = swapGuests(doc, guests[0].id, landing.partner.id);
    const issue = issuesCaused(doc, after).at(0);
    if (!issue) return { action, remark: fit.verdict === 'suits' ? remark : undefined };
    return {
      action,
      remark: { text: describeFinding(issue, after, t), tone: isClash(issue) ? 'danger' : 'warning' },
    };
  }
  const action =
    seatIndex === undefined ? table.name : `${table.name} · ${t('common.chair', { number: seatIndex + 1 })}`;
  if (!fit?.missing || fit.verdict === 'clash') return { action, remark };
  return { action, remark: { text: t('seating.picker.short', { count: fit.missing }), tone: 'warning' } };
}
