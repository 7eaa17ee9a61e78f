import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface OptionSheetProps {
  title: string;
  options: readonly { label: string }[];
  chosen: number;
  onChoose: (index: number) => void;
  onClose: () => void;
}

/** A dropdown's list for VoiceOver, which reads the library's as one element and cannot reach its options. */
export function OptionSheet({ title, options, chosen, onChoose, onClose }: OptionSheetProps): ReactElement {
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <FlatList
        data={options}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.label}
            checked={index === chosen}
            onPress={() => {
              onClose();
              onChoose(index);
            }}
          />
        )}
      />
    </Sheet>
  );
}
