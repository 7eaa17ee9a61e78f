import { router, Stack as Routes, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, HistoryButtons, IconButton, Screen } from '@/components/ui';
import { tablesWithIssues } from '@/domain/seating/rules';
import { byId, seatCount } from '@/domain/event/lookup';
import { middleOf, toRoom } from '@/domain/floorPlan/camera';
import type { Size } from '@/domain/floorPlan/geometry';
import { dropItem } from '@/domain/floorPlan/itemEdits';
import { itemsOf, planBounds, refTo } from '@/domain/floorPlan/items';
import { findMisplaced } from '@/domain/floorPlan/misplaced';
import { countGuests } from '@/domain/guests/counts';
import { tablesWithRoomFor } from '@/domain/seating/byHand';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { getEvent } from '@/stores/library';

import { CanvasControls } from './canvas/CanvasControls';
import { PlanCanvas } from './canvas/PlanCanvas';
import { useCamera } from './canvas/useCamera';
import { useFraming } from './canvas/useFraming';
import { Dock } from './dock/Dock';
import type { TableTab } from './dock/TableSheet';
import { Toolbar } from './dock/Toolbar';
import { type Focus, focusOnGuest, subjectOf } from './focus';
import { arrangeTables, editItem } from './itemActions';
import { type PlanSheet, PlanSheets } from './sheets/PlanSheets';
import { usePlanKeys } from './usePlanKeys';
import { usePlanTaps } from './usePlanTaps';

export function RoomPlanScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const params = useLocalSearchParams<{ guest?: string; add?: string }>();
  const [focus, setFocus] = useState<Focus | null>(() =>
    focusOnGuest(byId(doc.guests).get(params.guest ?? '')),
  );
  const [sheet, setSheet] = useState<PlanSheet | null>(params.add === 'tables' ? 'addEnoughTables' : null);
  const [tab, setTab] = useState<TableTab>('guests');
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [refits, setRefits] = useState(0);

  const { tables, roomElements, room } = doc;
  const floor = useMemo(() => ({ tables, roomElements, room }), [tables, roomElements, room]);
  const subject = useMemo(() => subjectOf(doc, focus), [doc, focus]);
  if (focus && !subject) setFocus(null);
  const isPlacing = focus?.on !== 'swap' && Boolean(subject?.guests.length);
  const marks = {
    misplaced: useMemo(() => findMisplaced(floor), [floor]),
    issueTableIds: useMemo(() => tablesWithIssues(doc), [doc]),
    litTableIds: useMemo(
      () =>
        isPlacing && subject
          ? tablesWithRoomFor(
              doc,
              subject.guests.map(({ id }) => id),
            )
          : undefined,
      [doc, isPlacing, subject],
    ),
  };

  const camera = useCamera(
    useMemo(() => planBounds(floor), [floor]),
    frame,
  );
  useFraming(camera, focus, subject?.box ?? null, refits);
  usePlanKeys(doc, focus?.on === 'item' ? (subject?.item ?? null) : null, camera);
  const onTap = usePlanTaps({ doc, camera, focus, subject, setFocus });

  function showAll(): void {
    setFocus(null);
    setRefits(refits + 1);
  }

  /** New items are the last of their list. */
  function selectNewest(list: 'tables' | 'roomElements'): void {
    const items = getEvent(doc.event.id)?.[list] ?? [];
    setTab('position');
    setFocus({ on: 'item', ref: refTo(items[items.length - 1]) });
  }

  const { seated, attending, unseated } = countGuests(doc);
  const seats = t('common.seats', { count: seatCount(doc) });
  return (
    <Screen
      layout="canvas"
      title={t('common.screen.roomPlan')}
      subtitle={attending > 0 ? t('roomPlan.summary', { seated, attending }) : seats}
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
          <Dock {...{ focus, subject, marks, camera, tab, setTab, setFocus }} onDuplicated={selectNewest} />
        ) : (
          <Toolbar
            unseated={unseated}
            canArrange={tables.length > 0}
            onOpen={setSheet}
            onSeat={() => setFocus({ on: 'tray', guestIds: [] })}
            onArrange={() => {
              arrangeTables(doc);
              showAll();
            }}
          />
        )
      }
    >
      {/* On iOS a swipe to the right would otherwise leave the screen in the middle of a pan. */}
      <Routes.Screen options={{ gestureEnabled: false }} />
      <PlanCanvas
        {...{ doc, camera, subject, onTap }}
        {...marks}
        onFrame={setFrame}
        onActivate={() => setSheet('list')}
        onDrop={(item, hold, body) => {
          editItem(item, hold, (current) => dropItem(current, refTo(item), body));
          if (focus?.on === 'item') setFocus({ on: 'item', ref: refTo(item) });
          else if (focus?.on === 'chair') setFocus(null);
        }}
      />
      {itemsOf(floor).length === 0 && !room ? (
        <View style={StyleSheet.absoluteFill}>
          <EmptyState
            icon="grid-outline"
            title={t('roomPlan.empty.title')}
            message={t('roomPlan.empty.message')}
            action={{
              label: t('roomPlan.addTables.title'),
              icon: 'add',
              onPress: () => setSheet('addEnoughTables'),
            }}
          >
            <Button label={t('roomPlan.room.set')} onPress={() => setSheet('room')} />
          </EmptyState>
        </View>
      ) : (
        <CanvasControls camera={camera} onLegend={() => setSheet('legend')} />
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
  );
}
