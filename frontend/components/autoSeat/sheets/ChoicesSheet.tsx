import type { ReactElement } from 'react';

import { Button, ListRow, RowGroup, Sheet } from '@/components/ui';
import { describeChoice, describeMoves } from '@/domain/seating/preview/choiceWording';
import type { MadeChoice } from '@/domain/seating/preview/preview';
import { useT } from '@/hooks/useT';

import type { SheetProps } from './types';

const MOST_NAMED_A_TABLE = 12;

interface ChoicesSheetProps extends SheetProps {
  onTakeBack: (made: MadeChoice) => void;
}

/** Every choice in the preview with whom it moved, the latest first. Each can be taken back. */
export function ChoicesSheet({ preview, onTakeBack, onClose }: ChoicesSheetProps): ReactElement {
  const t = useT();
  const takeBack = t('autoSeat.choices.takeBack');
  const rows = preview.choices.map((made, index) => {
    const title = describeChoice(made, t);
    return (
      <ListRow
        key={index}
        title={title}
        meta={describeMoves(made, preview.after, t, MOST_NAMED_A_TABLE)}
        actions={
          <Button
            variant="link"
            compact
            label={takeBack}
            spokenLabel={`${takeBack}, ${title}`}
            onPress={() => onTakeBack(made)}
          />
        }
      />
    );
  });
  return (
    <Sheet title={t('autoSeat.choices.title')} subtitle={t('autoSeat.choices.subtitle')} onClose={onClose}>
      <RowGroup>{rows.reverse()}</RowGroup>
    </Sheet>
  );
}
