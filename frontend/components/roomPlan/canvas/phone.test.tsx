import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Text as SvgText } from 'react-native-svg';

import { isOutgrown, leading, toScreen } from '@/domain/floorPlan/camera';
import { edgeScrolled, isInScrollBand } from '@/domain/floorPlan/touch/edgeScroll';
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

async function openPlan(guests = []) {
  const doc = buildEvent({ room: { width: 1000, depth: 1000 }, tables: [{ x: 500, y: 500 }], guests });
  renderInApp(<RoomPlanScreen />, doc);
  const layout = { width: 400, height: 472 };
  await act(async () =>
    fireEvent(screen.getByLabelText(/^Floor plan/), 'layout', { nativeEvent: { layout } }),
  );
  return getByGestureTestId('plan').handlers;
}

const touch = (name, x, numberOfTouches = 1, y = 244) =>
  act(async () =>
    getByGestureTestId('plan').handlers[name]({ changedTouches: [{ id: 0, x, y }], numberOfTouches }),
  );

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
    [
      ...CALLBACKS.map((name) => handlers[name]),
      isOutgrown,
      leading,
      toScreen,
      edgeScrolled,
      isInScrollBand,
    ].flatMap((worklet) => plainCalls(worklet, seen)),
  ).toEqual([]);
  expect(seen.size).toBeGreaterThan(25);
});

test("a drag through the phone's own components moves the table", async () => {
  await openPlan();
  await touch('onTouchesDown', 200);
  await touch('onTouchesMove', 293);
  expect(getEvent('event').tables[0].x).toBe(500);
  await touch('onTouchesUp', 293, 0);
  expect(getEvent('event').tables[0]).toMatchObject({ x: 750, y: 500 });
});

test("after a pan the camera is among React's own props, where Reanimated cannot forget it", async () => {
  await openPlan();
  const leftInProps = () =>
    StyleSheet.flatten(screen.getByTestId('camera', { includeHiddenElements: true }).props.style).transform[0]
      .translateX;
  const before = leftInProps();
  await touch('onTouchesDown', 30, 1, 100);
  await touch('onTouchesMove', 90, 1, 100);
  await touch('onTouchesUp', 90, 0, 100);
  expect([before, leftInProps()]).toEqual([14, 74]);
});

test("the plan's texts name no font family, which phones would search for at each draw", async () => {
  await openPlan();
  const texts = screen.UNSAFE_getAllByType(SvgText);
  expect(texts.map(({ props }) => [props.children, props.fontFamily])).toContainEqual(['Table 1', undefined]);
});

test("a guest is lifted by a hold and moved to another chair through the phone's own components", async () => {
  await openPlan([{ tableId: 't1', seatIndex: 0 }]);
  await touch('onTouchesDown', 200, 1, 221);
  await screen.findByTestId('carried');
  await touch('onTouchesMove', 237, 1, 258);
  await touch('onTouchesUp', 237, 0, 258);
  expect(getEvent('event')).toMatchObject({ guests: [{ seatIndex: 2 }], tables: [{ x: 500, y: 500 }] });
});
