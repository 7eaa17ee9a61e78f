import { router, Stack as Routes, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, HistoryButtons, IconButton, Screen } from '@/components/ui';
import { seatCount } from '@/domain/event/lookup';
import { middleOf, toRoom } from '@/domain/floorPlan/camera';
import { colouringBy } from '@/domain/floorPlan/colouring';
import type { Size } from '@/domain/floorPlan/geometry';
import { dropItem } from '@/domain/floorPlan/itemEdits';
import { planBounds, refTo } from '@/domain/floorPlan/items';
import { countGuests } from '@/domain/guests/counts';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { getEvent } from '@/stores/library';
import { usePreferences } from '@/stores/preferences';

import { CanvasControls } from './canvas/CanvasControls';
import { PlanCanvas } from './canvas/PlanCanvas';
import { useCamera } from './canvas/useCamera';
import { useCloseUp } from './canvas/useCloseUp';
import { useFraming } from './canvas/useFraming';
import { CarryLayer } from './carry/CarryLayer';
import { useCarry } from './carry/useCarry';
import { Dock } from './dock/Dock';
import { LegendStrip } from './dock/LegendStrip';
import { Toolbar } from './dock/Toolbar';
import { focusOnTable } from './focus';
import { arrangeTables, editItem } from './itemActions';
import { type PlanSheet, PlanSheets } from './sheets/PlanSheets';
import { useFind } from './useFind';
import { usePlanKeys } from './usePlanKeys';
import { useItemMarks, usePeopleMarks } from './usePlanMarks';
import { usePlanState } from './usePlanState';
import { usePlanTaps } from './usePlanTaps';

function NoRoomYet({ onOpen }: { onOpen: (sheet: PlanSheet) => void }): ReactElement {
  const t = useT();
  return (
    <View style={StyleSheet.absoluteFill}>
      <EmptyState
        icon="grid-outline"
        title={t('roomPlan.empty.title')}
        message={t('roomPlan.empty.message')}
        action={{
          label: t('roomPlan.addTables.title'),
          icon: 'add',
          onPress: () => onOpen('addEnoughTables'),
        }}
      >
        <Button label={t('roomPlan.room.set')} onPress={() => onOpen('room')} />
      </EmptyState>
    </View>
  );
}

export function RoomPlanScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const params = useLocalSearchParams<{ guest?: string; add?: string }>();
  const state = usePlanState(doc, params);
  const { mode, focus, subject, setFocus } = state;
  const [sheet, setSheet] = useState<PlanSheet | null>(params.add === 'tables' ? 'addEnoughTables' : null);
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [refits, setRefits] = useState(0);

  const { tables, roomElements, room } = doc;
  const bounds = useMemo(() => planBounds({ tables, roomElements, room }), [tables, roomElements, room]);
  const camera = useCamera(bounds, frame, subject?.box ?? null);
  const closeUp = useCloseUp(doc, state, frame);
  useFraming(camera, state, closeUp, refits);
  usePlanKeys(doc, mode === 'room' && focus?.on === 'item' ? (subject?.item ?? null) : null, camera);
  const { onTap, onHoldItem, onLand } = usePlanTaps(doc, camera, state, closeUp);
  const carry = useCarry(doc, camera, onLand);

  const colourBy = usePreferences(({ chosen }) => chosen.colourBy);
  const colouring = useMemo(() => colouringBy(doc, colourBy, t), [doc, colourBy, t]);
  const [litKey, setLitKey] = useState<string | null>(null);
  const { seated, attending, unseated } = useMemo(() => countGuests(doc), [doc]);
  const hasLegend = !focus && seated > 0 && (mode === 'people' || colourBy !== 'reply');
  const search = useFind(doc, focus?.on === 'find');
  const matches = hasLegend ? colouring.categories.find(({ key }) => key === litKey)?.guests : search.matches;
  const marks = useItemMarks(doc);
  const people = usePeopleMarks(doc, mode, subject, carry.guests, matches);

  function showAll(): void {
    state.setMode('room');
    setFocus(null);
    setRefits(refits + 1);
  }

  /** New items are the last of their list. */
  function selectNewest(list: 'tables' | 'roomElements'): void {
    const items = getEvent(doc.event.id)?.[list] ?? [];
    state.setMode('room');
    state.setTab('position');
    setFocus({ on: 'item', ref: refTo(items[items.length - 1]) });
  }

  const tools = (
    <>
      {hasLegend && <LegendStrip {...{ colouring, litKey }} onLight={setLitKey} />}
      <Toolbar
        {...{ mode, unseated, setFocus }}
        hasTables={tables.length > 0}
        onOpen={setSheet}
        onArrange={() => {
          arrangeTables(doc);
          showAll();
        }}
      />
    </>
  );
  return (
    <View style={styles.fill}>
      <Screen
        layout="canvas"
        title={t('common.screen.roomPlan')}
        subtitle={
          attending > 0
            ? t('roomPlan.summary', { seated, attending })
            : t('common.seats', { count: seatCount(doc) })
        }
        actions={
          <>
            <HistoryButtons />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('roomPlan.tools.more')}
              onPress={() => setSheet('more')}
            />
          </>
        }
        footer={
          focus && subject ? (
            <Dock
              {...{ state, focus, subject, marks, people, camera, carry, search }}
              colouring={colourBy === 'reply' ? null : colouring}
              onDuplicated={selectNewest}
            />
          ) : (
            tools
          )
        }
      >
        {/* On iOS a swipe to the right would otherwise leave the screen in the middle of a pan. */}
        <Routes.Screen options={{ gestureEnabled: false }} />
        <PlanCanvas
          {...{ doc, mode, camera, carry, subject, closeUp, colouring, marks, people, onTap, onHoldItem }}
          onFrame={setFrame}
          onActivate={() => setSheet('list')}
          onSwipeTo={(table) => focus?.on === 'item' && setFocus(focusOnTable(table.id))}
          onDrop={(item, hold, body) => {
            editItem(item, hold, (current) => dropItem(current, refTo(item), body));
            if (focus?.on === 'item') setFocus({ on: 'item', ref: refTo(item) });
            else if (focus?.on === 'chair') setFocus(null);
          }}
        />
        {tables.length + roomElements.length === 0 && !room && mode === 'room' ? (
          <NoRoomYet onOpen={setSheet} />
        ) : (
          <CanvasControls camera={camera} mode={mode} onMode={state.setMode} />
        )}
        <PlanSheets
          {...{ sheet, marks, setFocus, selectNewest, showAll }}
          setSheet={(next) => {
            // Otherwise a reload of the page would open the sheet again.
            if (params.add) router.setParams({ add: undefined });
            setSheet(next);
          }}
          middleOfView={() => toRoom(camera.heading(), middleOf(frame))}
        />
      </Screen>
      {carry.guests && (
        <CarryLayer guests={carry.guests} suitability={people.suitability} {...{ doc, camera, carry }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
