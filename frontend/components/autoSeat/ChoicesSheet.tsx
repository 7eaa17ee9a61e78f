import type { ReactElement } from 'react';

import { Button, ListRow, RowGroup, Sheet } from '@/components/ui';
import { describeAmendment } from '@/domain/seating/preview/remedyWording';
import type { Review } from '@/domain/seating/preview/review';
import { useT } from '@/hooks/useT';

interface ChoicesSheetProps {
  review: Review;
  onWithdraw: (amendmentId: string) => void;
  onClose: () => void;
}

/** Every choice and remedy in the preview, each of which can be taken back. */
export function ChoicesSheet({ review, onWithdraw, onClose }: ChoicesSheetProps): ReactElement {
  const t = useT();
  const takeBack = t('autoSeat.choices.takeBack');
  return (
    <Sheet title={t('autoSeat.choices.title')} subtitle={t('autoSeat.choices.subtitle')} onClose={onClose}>
      <RowGroup>
        {review.draft.amendments.map((amendment) => {
          const title = describeAmendment(amendment, review.after, t);
          return (
            <ListRow
              key={amendment.id}
              title={title}
              actions={
                <Button
                  variant="link"
                  compact
                  label={takeBack}
                  spokenLabel={`${takeBack}, ${title}`}
                  onPress={() => onWithdraw(amendment.id)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
