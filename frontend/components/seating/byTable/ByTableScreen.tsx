import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { ReserveTableSheet } from '@/components/circles';
import { Button, EmptyState, HistoryButtons, IconButton, Row, Screen } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { byId } from '@/domain/event/lookup';
import { countGuests } from '@/domain/guests/counts';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { GuestSheet } from '../GuestSheet';
import { PartyPickerSheet } from '../PartyPickerSheet';
import { SwapTablesSheet } from '../SwapTablesSheet';
import { useSeatingActions } from '../useSeatingActions';
import { ByTableMenu } from './ByTableMenu';
import type { LineHandlers } from './TableHeading';
import { TableList } from './TableList';
import { useFolding } from './useFolding';

type OpenSheet =
  | { kind: 'menu' }
  | { kind: 'guest'; guestId: string }
  | { kind: 'seat' | 'swap' | 'reserve'; tableId: string };

/** Who sits at each table, with every hand edit. */
export function ByTableScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { isOpen, setOpen, areAllOpen, setAllOpen } = useFolding(doc);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  /** The tables picked for a recalculation; null when not picking. */
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);

  const handlers = useMemo<LineHandlers>(
    () => ({
      setOpen,
      openGuest: ({ id }) => setSheet({ kind: 'guest', guestId: id }),
      seatAt: (tableId) => setSheet({ kind: 'seat', tableId }),
      swapTable: (tableId) => setSheet({ kind: 'swap', tableId }),
      reserve: (tableId) => setSheet({ kind: 'reserve', tableId }),
      toggleChosen: (tableId) =>
        setChosen((present) => {
          const next = new Set(present);
          if (!next.delete(tableId)) next.add(tableId);
          return next;
        }),
    }),
    [setOpen],
  );
  const close = (): void => setSheet(null);
  const goTo = (screen: 'plan' | 'exports', params?: Record<string, string>): void =>
    router.push(eventRoute(doc.event.id, screen, params));

  if (doc.tables.length === 0) {
    return (
      <Screen title={t('common.screen.byTable')} actions={<HistoryButtons />}>
        <EmptyState
          icon="ellipse-outline"
          title={t('seating.list.empty.title')}
          message={t('seating.list.empty.message')}
          action={{ label: t('seating.list.empty.action'), onPress: () => goTo('plan', { add: 'tables' }) }}
        />
      </Screen>
    );
  }

  const footer = chosen ? (
    <RecalculateButton tableIds={[...chosen]} onEnd={() => setChosen(null)} />
  ) : (
    <Row>
      <Button
        compact
        grow
        icon="map-outline"
        label={t('common.screen.roomPlan')}
        onPress={() => goTo('plan')}
      />
      <Button
        compact
        grow
        icon="print-outline"
        label={t('common.screen.exports')}
        onPress={() => goTo('exports')}
      />
    </Row>
  );
  const tools = chosen ? (
    <IconButton icon="close" label={t('common.cancel')} onPress={() => setChosen(null)} />
  ) : (
    <>
      <HistoryButtons />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('seating.list.more')}
        onPress={() => setSheet({ kind: 'menu' })}
      />
    </>
  );
  const sheetTable = sheet && 'tableId' in sheet && byId(doc.tables).get(sheet.tableId);
  const { seated, attending } = countGuests(doc);

  return (
    <Screen
      title={t('common.screen.byTable')}
      subtitle={chosen ? t('seating.list.chooseHint') : t('seating.list.summary', { seated, attending })}
      layout="list"
      onBack={chosen ? () => setChosen(null) : undefined}
      actions={tools}
      footer={footer}
    >
      <TableList isOpen={isOpen} chosen={chosen} handlers={handlers} />
      {sheet?.kind === 'menu' && (
        <ByTableMenu
          areAllOpen={areAllOpen}
          onOpenAll={setAllOpen}
          onChoose={() => setChosen(new Set())}
          onClose={close}
        />
      )}
      {sheet?.kind === 'guest' && (
        <GuestSheet guestId={sheet.guestId} onClose={close}>
          <Button
            compact
            grow
            icon="locate-outline"
            label={t('seating.action.showOnPlan')}
            onPress={() => {
              close();
              goTo('plan', { guest: sheet.guestId });
            }}
          />
        </GuestSheet>
      )}
      {sheetTable && sheet.kind === 'seat' && <PartyPickerSheet table={sheetTable} onClose={close} />}
      {sheetTable && sheet.kind === 'swap' && <SwapTablesSheet table={sheetTable} onClose={close} />}
      {sheetTable && sheet.kind === 'reserve' && <ReserveTableSheet table={sheetTable} onClose={close} />}
    </Screen>
  );
}

/** Shown while tables are being chosen, which it ends, as does Android's back. */
function RecalculateButton({ tableIds, onEnd }: { tableIds: string[]; onEnd: () => void }): ReactElement {
  const t = useT();
  const { recalculate } = useSeatingActions();
  const count = tableIds.length;
  useDismissKey(onEnd);
  return (
    <Button
      variant="primary"
      icon="sparkles"
      label={count > 0 ? t('seating.list.recalculate', { count }) : t('seating.action.recalculate')}
      disabled={count === 0}
      onPress={() => {
        onEnd();
        recalculate(tableIds);
      }}
    />
  );
}
