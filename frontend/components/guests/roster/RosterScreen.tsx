import { type ComponentProps, type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  Button,
  type ButtonProps,
  Row,
  Stack,
  Divider,
  EmptyState,
  HistoryButtons,
  ListRow,
  Screen,
  Text,
} from '@/components/ui';
import { space } from '@/theme';

import { LIST_LAYOUT } from '../listLayout';

interface RosterScreenProps<Item> {
  title: string;
  /** A sentence above the list. */
  intro?: string;
  /** Under that sentence, a button about the whole list. */
  actionOnAll?: ButtonProps;
  newLabel: string;
  empty: Omit<ComponentProps<typeof EmptyState>, 'action'>;
  items: readonly Item[];
  lookOf: (item: Item) => Pick<ComponentProps<typeof ListRow>, 'icon' | 'tone' | 'meta'>;
  /** The form of an item, or of a new one. */
  renderSheet: (item: Item | undefined, onClose: () => void) => ReactElement;
}

/** The list of an event's groups, or of its circles. */
export function RosterScreen<Item extends { id: string; name: string }>(
  props: RosterScreenProps<Item>,
): ReactElement {
  const { title, intro, actionOnAll, newLabel, empty, items, lookOf, renderSheet } = props;
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const edited = items.find(({ id }) => id === editing?.id);
  if (editing?.id && !edited) setEditing(null);
  const create = { label: newLabel, icon: 'add', onPress: () => setEditing({}) } as const;

  return (
    <Screen
      layout="list"
      title={title}
      actions={<HistoryButtons />}
      footer={items.length > 0 ? <Button {...create} variant="primary" /> : undefined}
    >
      <FlatList
        {...LIST_LAYOUT}
        data={items}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            {...lookOf(item)}
            chevron
            lines={2}
            title={item.name}
            onPress={() => setEditing({ id: item.id })}
          />
        )}
        ListHeaderComponent={
          intro && items.length > 0 ? (
            <Stack gap="sm" style={styles.intro}>
              <Text variant="small" tone="quiet">
                {intro}
              </Text>
              {actionOnAll && (
                <Row>
                  <Button compact {...actionOnAll} />
                </Row>
              )}
            </Stack>
          ) : null
        }
        ListEmptyComponent={<EmptyState {...empty} action={create} />}
      />
      {editing && renderSheet(edited, () => setEditing(null))}
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: space.sm } });
