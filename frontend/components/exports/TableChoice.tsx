import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { Button, ChipGroup, ListRow, Sheet, Stack, Text } from '@/components/ui';
import { tablesToChoose } from '@/domain/documents';
import type { DocumentKind } from '@/domain/documents/settings';
import { seatedAt } from '@/domain/event/lookup';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import type { ChosenTables } from './useChosenTables';

interface TableChoiceProps {
  kind: DocumentKind;
  value: ChosenTables;
  onChange: (tableIds: ChosenTables) => void;
}

/** All tables, or only those that a late change touched. */
export function TableChoice({ kind, value, onChange }: TableChoiceProps): ReactElement | null {
  const t = useT();
  const doc = useEvent();
  const [ticked, setTicked] = useState<ChosenTables>(null);
  const offered = new Set(tablesToChoose(doc, kind));
  const tables = tablesInOrder(doc, t.language).filter((table) => offered.has(table));
  const names = tables.filter(({ id }) => value?.has(id)).map(({ name }) => name);
  const toggle = (tableId: string): void => {
    const next = new Set(ticked);
    if (!next.delete(tableId)) next.add(tableId);
    setTicked(next);
  };
  const close = (): void => {
    onChange(ticked?.size ? ticked : null);
    setTicked(null);
  };
  if (tables.length === 0) return null;

  return (
    <Stack gap="xs">
      <ChipGroup
        label={t('documents.choice.tables')}
        options={[
          { value: false, label: t('documents.tables.all') },
          { value: true, label: t('documents.tables.choose') },
        ]}
        value={value !== null}
        onChange={(isChosen) => (isChosen ? setTicked(value ?? new Set()) : onChange(null))}
      />
      {value && (
        <Text variant="small" tone="quiet">
          {t.list(names, 6)}
        </Text>
      )}
      {ticked && (
        <Sheet
          holdsList
          title={t('documents.tables.choose')}
          onClose={close}
          footer={<Button label={t('common.done')} variant="primary" onPress={close} />}
        >
          <FlatList
            data={tables}
            extraData={ticked}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                meta={t('common.guests', { count: seatedAt(doc, item.id).length })}
                checked={ticked.has(item.id)}
                onPress={() => toggle(item.id)}
              />
            )}
          />
        </Sheet>
      )}
    </Stack>
  );
}
