import { type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MiniPlan } from '@/components/roomPlan/MiniPlan';
import { Button, Card, ChipGroup, Divider, Icon, ListRow, Screen, Stack, Text } from '@/components/ui';
import { byId, seatCount, seatedAt } from '@/domain/event/lookup';
import type { EventDocument, Table } from '@/domain/event/schema';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { countGuests } from '@/domain/guests/counts';
import type { RunOptions } from '@/domain/seating/preview/request';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { ModePicker } from './ModePicker';

function Outlook({ doc }: { doc: EventDocument }): ReactElement {
  const t = useT();
  const { attending, unseated } = countGuests(doc);
  const figures = [
    t('common.guests', { count: attending }),
    t('common.seats', { count: seatCount(doc) }),
    t('common.tables', { count: doc.tables.length }),
  ];
  return (
    <Card>
      <Text role="heading" variant="title">
        {unseated > 0 ? t('autoSeat.setup.toSeat', { count: unseated }) : t('autoSeat.setup.allSeated')}
      </Text>
      <Text bold>{figures.join(' · ')}</Text>
      <Text variant="small" tone="quiet">
        {t('autoSeat.setup.promise')}
      </Text>
    </Card>
  );
}

/** Hosts locked at their reserved table come before any seating, and leave no mode to choose. */
const hasSeatedBeyondHosts = (doc: EventDocument): boolean =>
  doc.tables.some(({ id, reservedFor }) => seatedAt(doc, id).some((guest) => !guest.locked || !reservedFor));

interface SetupProps {
  options: RunOptions;
  onChange: (options: RunOptions) => void;
  onRun: () => void;
}

export function Setup({ options, onChange, onRun }: SetupProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { mode, tableIds } = options;
  const tables = tablesInOrder(doc, t.language);

  function toggle(tableId: string): void {
    const others = tableIds?.filter((id) => id !== tableId) ?? [];
    const wasChosen = tableIds?.includes(tableId);
    if (!wasChosen && byId(doc.tables).get(tableId)?.locked) return;
    onChange({ ...options, tableIds: wasChosen ? others : [...others, tableId] });
  }

  function tableRow(table: Table): ReactElement {
    const occupancy = t('autoSeat.occupancy', { taken: seatedAt(doc, table.id).length, seats: table.seats });
    const checked = tableIds?.includes(table.id);
    return (
      <ListRow
        title={table.name}
        meta={table.locked ? `${occupancy} · ${t('common.locked')}` : occupancy}
        trailing={table.locked && <Icon name="lock-closed" size={16} tone="quiet" />}
        checked={checked}
        disabled={table.locked && !checked}
        onPress={() => toggle(table.id)}
      />
    );
  }

  const header = (
    <Stack>
      <Outlook doc={doc} />
      {hasSeatedBeyondHosts(doc) && (
        <ModePicker value={mode} onChange={(chosen) => onChange({ ...options, mode: chosen })} />
      )}
      <Stack gap="sm">
        <ChipGroup
          label={t('autoSeat.scope.label')}
          options={[
            { value: 'all', label: t('autoSeat.scope.all') },
            { value: 'chosen', label: t('autoSeat.scope.chosen') },
          ]}
          value={tableIds ? 'chosen' : 'all'}
          onChange={(scope) => onChange({ ...options, tableIds: scope === 'all' ? null : (tableIds ?? []) })}
        />
        <MiniPlan
          doc={doc}
          height={300}
          label={t('autoSeat.scope.plan', { count: tableIds?.length ?? tables.length })}
          markedTableIds={tableIds ?? undefined}
          onPressTable={tableIds ? toggle : undefined}
        />
        {tableIds && (
          <Text variant="meta" tone="quiet">
            {t('autoSeat.scope.hint')}
          </Text>
        )}
      </Stack>
    </Stack>
  );

  const count = tableIds?.length;
  const scopedLabel = count ? t('autoSeat.scope.run', { count }) : t('autoSeat.scope.none');
  return (
    <Screen
      title={t('common.screen.autoSeat')}
      subtitle={doc.event.name}
      layout="list"
      footer={
        <Button
          variant="primary"
          icon="sparkles"
          label={tableIds ? scopedLabel : t('autoSeat.setup.run')}
          disabled={count === 0}
          onPress={onRun}
        />
      }
    >
      <FlatList
        data={tableIds ? tables : []}
        renderItem={({ item }) => tableRow(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md, paddingTop: space.sm } });
