import { type ReactElement, useMemo, useState } from 'react';

import { AlertCard, Button, Pill, Row, Stack, Text } from '@/components/ui';
import { describeCause, describeFlaw, guestNames } from '@/domain/seating/preview/causeWording';
import { splitsToAcceptAtOnce } from '@/domain/seating/preview/explain';
import { type Remedy, remediesFor } from '@/domain/seating/preview/remedies';
import { describeRemedy } from '@/domain/seating/preview/remedyWording';
import type { Review } from '@/domain/seating/preview/review';
import { useT } from '@/hooks/useT';

import { AcceptAllCard } from './AcceptAllCard';

const AT_FIRST = 3;
const AT_A_TIME = 10;

interface FlawCardsProps {
  review: Review;
  onRemedy: (remedy: Remedy) => void;
}

export function FlawCards({ review, onRemedy }: FlawCardsProps): ReactElement | null {
  const t = useT();
  const [shown, setShown] = useState(AT_FIRST);
  const { explanations, after, constraints } = review;
  const hidden = explanations.length - shown;
  const unavoidable = useMemo(
    () =>
      splitsToAcceptAtOnce(
        after,
        explanations.map(({ flaw }) => flaw),
      ),
    [after, explanations],
  );
  if (explanations.length === 0) return null;
  return (
    <Stack gap="sm">
      <Row>
        <Text role="heading" variant="heading">
          {t('autoSeat.flaws.title')}
        </Text>
        <Pill tone="warning" label={t.number(explanations.length)} />
      </Row>
      {unavoidable.length > 0 && <AcceptAllCard groups={unavoidable} onRemedy={onRemedy} />}
      {explanations.slice(0, shown).map((explanation) => {
        const { key, flaw, cause } = explanation;
        const title = describeFlaw(flaw, t);
        const actions = remediesFor(after, explanation, constraints).map((remedy) => {
          const label = describeRemedy(remedy, t);
          return { label, spokenLabel: `${label}, ${title}`, onPress: () => onRemedy(remedy) };
        });
        const tone = flaw.kind === 'split' ? 'warning' : 'danger';
        return (
          <AlertCard key={key} tone={tone} title={title} message={describeCause(cause, t)} actions={actions}>
            {flaw.kind === 'unseated' && flaw.guests.length > 1 && (
              <Text variant="meta" tone="quiet">
                {guestNames(flaw.guests, t)}
              </Text>
            )}
          </AlertCard>
        );
      })}
      {hidden > 0 && (
        <Button
          compact
          label={t('autoSeat.flaws.more', { count: Math.min(hidden, AT_A_TIME) })}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Stack>
  );
}
