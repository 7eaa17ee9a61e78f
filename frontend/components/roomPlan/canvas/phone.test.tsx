import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { isOutgrown, leading, toScreen } from '@/domain/floorPlan/camera';
import { getEvent } from '@/stores/library';
import { buildEvent } from '@/testing/buildEvent';
import { renderInApp } from '@/testing/renderInApp';

import { RoomPlanScreen } from '../RoomPlanScreen';

jest.mock('expo-router', () => ({
  router: {},
  Stack: { Screen: () => null },
  useLocalSearchParams: () => ({}),
}));

const CALLBACKS = ['onTouchesDown', 'onTouchesMove', 'onTouchesUp', 'onTouchesCancelled'];

async function openPlan() {
  const doc = buildEvent({ room: { width: 1000, depth: 1000 }, tables: [{ x: 500, y: 500 }] });
  renderInApp(<RoomPlanScreen />, doc);
  const layout = { width: 400, height: 472 };
  await act(async () =>
    fireEvent(screen.getByLabelText(/^Floor plan/), 'layout', { nativeEvent: { layout } }),
  );
  return getByGestureTestId('plan').handlers;
}

/** The functions that a worklet calls, directly or through others, that are not worklets themselves. */
function plainCalls(worklet, seen = new Set()) {
  if (seen.has(worklet)) return [];
  seen.add(worklet);
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (value === undefined) return `${name}, captured before it is defined`;
    if (typeof value !== 'function' || !new RegExp(`\\b${name}\\(`).test(worklet.__initData.code)) return [];
    if (name === 'scheduleOnRN') return [];
    return value.__workletHash ? plainCalls(value, seen) : name;
  });
}

// A browser runs these as plain functions, so only a phone would crash on a call that is no worklet.
test('all that the gesture runs on the UI thread is a worklet', async () => {
  const handlers = await openPlan();
  const seen = new Set();
  expect(
    [...CALLBACKS.map((name) => handlers[name]), isOutgrown, leading, toScreen].flatMap((worklet) =>
      plainCalls(worklet, seen),
    ),
  ).toEqual([]);
  expect(seen.size).toBeGreaterThan(25);
});

test("a drag through the phone's own components moves the table", async () => {
  const handlers = await openPlan();
  const touch = (name, x, numberOfTouches = 1) =>
    act(async () => handlers[name]({ changedTouches: [{ id: 0, x, y: 244 }], numberOfTouches }));
  await touch('onTouchesDown', 200);
  await touch('onTouchesMove', 293);
  expect(getEvent('event').tables[0].x).toBe(500);
  await touch('onTouchesUp', 293, 0);
  expect(getEvent('event').tables[0]).toMatchObject({ x: 750, y: 500 });
});
