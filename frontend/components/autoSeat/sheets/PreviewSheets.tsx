import type { ReactElement } from 'react';

import { AddWishSheet } from '@/components/wishes';
import type { Preview } from '@/domain/seating/preview/preview';

import type { PreviewActions } from '../preview/usePreviewActions';
import { ChoicesSheet } from './ChoicesSheet';
import { PartySheet } from './PartySheet';
import { SwapPartySheet, SwapTableSheet } from './SwapSheets';
import { TableSheet } from './TableSheet';
import type { OpenSheet, SheetProps } from './types';

interface PreviewSheetsProps {
  preview: Preview;
  /** Each was opened from the one before. Closing the last goes back to that one. */
  sheets: readonly OpenSheet[];
  onChange: (sheets: readonly OpenSheet[]) => void;
  actions: PreviewActions;
}

export function PreviewSheets({
  preview,
  sheets,
  onChange,
  actions,
}: PreviewSheetsProps): ReactElement | null {
  const sheet = sheets.at(-1);
  const props: SheetProps = {
    preview,
    onOpen: (next) => onChange([...sheets, next]),
    onClose: () => onChange(sheets.slice(0, -1)),
    onChoose(choice) {
      onChange([]);
      actions.choose(choice);
    },
  };
  switch (sheet?.kind) {
    case 'table':
      return <TableSheet {...props} tableId={sheet.tableId} />;
    case 'party':
      return <PartySheet {...props} row={sheet.row} />;
    case 'swapParty':
      return <SwapPartySheet {...props} party={sheet.party} table={sheet.table} />;
    case 'swapTable':
      return <SwapTableSheet {...props} table={sheet.table} />;
    case 'wish':
      return (
        <AddWishSheet
          doc={preview.after}
          about={sheet.about}
          onAdd={(edit, sentence) => props.onChoose({ kind: 'wish', edit, sentence })}
          onClose={props.onClose}
        />
      );
    case 'choices':
      return (
        <ChoicesSheet
          {...props}
          onTakeBack={(made) => {
            onChange([]);
            actions.takeBack(made);
          }}
        />
      );
    default:
      return null;
  }
}
