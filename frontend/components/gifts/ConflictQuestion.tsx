import { formatPrice, type GiftField } from '@seating-planner/contract';
import type { ReactElement } from 'react';

import { AlertCard } from '@/components/ui';
import type { Conflict, Side } from '@/domain/gifts/conflicts';
import type { GiftDetails } from '@/domain/gifts/form';
import { useEventId } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';
import { answerConflict } from '@/stores/giftSharing';

const SHOWN_CHARACTERS = 80;

interface Wording {
  title: string;
  message: string;
  answers: [Side, string][];
}

function describe(gift: GiftDetails, fields: readonly GiftField[], t: Translate): string {
  const values = fields.map((field) => {
    const value = gift[field];
    if (value === null) return t('gifts.conflict.blank');
    if (typeof value === 'number') return formatPrice(value, t.language);
    const letters = [...value];
    const text =
      letters.length > SHOWN_CHARACTERS ? `${letters.slice(0, SHOWN_CHARACTERS).join('')}…` : value;
    return t('gifts.conflict.quoted', { text });
  });
  return t.list(values);
}

function wordingOf(conflict: Conflict, t: Translate): Wording {
  const [keep, remove] = [t('gifts.conflict.keep'), t('gifts.conflict.remove')];
  const versions = (title: string, ours: string, theirs: string): Wording => ({
    title,
    message: t('gifts.conflict.versions', { ours, theirs }),
    answers: [
      ['theirs', t('gifts.conflict.takeTheirs')],
      ['ours', t('gifts.conflict.sendOurs')],
    ],
  });
  switch (conflict.kind) {
    case 'renamed': {
      const [ours, theirs] = [conflict.ours, conflict.theirs].map((text) =>
        t('gifts.conflict.quoted', { text }),
      );
      return versions(t('gifts.conflict.renamed'), ours, theirs);
    }
    case 'changed': {
      const [ours, theirs] = [conflict.ours, conflict.theirs].map((gift) =>
        describe(gift, conflict.fields, t),
      );
      return versions(t('gifts.conflict.changed', { title: conflict.ours.title }), ours, theirs);
    }
    case 'onlyHere':
      return {
        title: t('gifts.conflict.onlyHere', { title: conflict.ours.title }),
        message: t('gifts.conflict.onlyHereMessage'),
        answers: [
          ['ours', t('gifts.conflict.putBack')],
          ['theirs', t('gifts.conflict.deleteHere')],
        ],
      };
    case 'onlyThere':
      return {
        title: t('gifts.conflict.onlyThere', { title: conflict.theirs.title }),
        message: t(conflict.theirs.reserved ? 'gifts.conflict.reservedThere' : 'gifts.conflict.changedThere'),
        answers: [
          ['theirs', keep],
          ['ours', remove],
        ],
      };
  }
}

/** Asks about the first of the conflicts. */
export function ConflictQuestion({ conflicts }: { conflicts: readonly Conflict[] }): ReactElement {
  const t = useT();
  const eventId = useEventId();
  const { title, message, answers } = wordingOf(conflicts[0], t);
  return (
    // A new card for each question, so that a double tap does not answer two.
    <AlertCard
      key={title}
      announced
      tone="warning"
      title={title}
      message={`${message}\n${t('gifts.conflict.waiting', { count: conflicts.length })}`}
      actions={answers.map(([side, label]) => ({
        label,
        onPress: () => answerConflict(eventId, conflicts[0], side),
      }))}
    />
  );
}
