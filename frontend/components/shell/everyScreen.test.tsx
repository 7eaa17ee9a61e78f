import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import { Platform } from 'react-native';

import { eventRoute, hubRoute } from '@/constants/routes';
import { sortedByName } from '@/domain/guests/names';
import { sampleWedding } from '@/domain/sample/sampleWedding';
import { translator } from '@/locales';
import { putEvent } from '@/stores/editing';

// Jest runs this file twice, as iOS and as Android. With a cold cache it first compiles every screen.
jest.setTimeout(180_000);

// The router's test library puts this mock in Reanimated's place, and it lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

const t = translator('en');
const doc = sampleWedding(t);
const { id } = doc.event;

const SCREENS = [
  ['/settings', t('common.screen.settings')],
  [hubRoute(id), doc.event.name],
  [eventRoute(id, 'guests'), t('common.screen.guests')],
  [eventRoute(id, 'guests/edit', { guest: doc.guests[0].id }), t('guests.editor.edit')],
  [eventRoute(id, 'guests/bulk'), t('guests.bulk.title')],
  [eventRoute(id, 'guests/import'), t('csvImport.title')],
  [eventRoute(id, 'guests/groups'), t('guests.groups.title')],
  [eventRoute(id, 'guests/circles'), t('circles.title')],
  [eventRoute(id, 'wishes'), t('circles.wishes.title')],
  [eventRoute(id, 'plan'), t('common.screen.roomPlan')],
  [eventRoute(id, 'auto-seat'), t('common.screen.autoSeat')],
  [eventRoute(id, 'tables'), t('common.screen.byTable')],
  [eventRoute(id, 'check'), t('common.screen.finalCheck')],
  [eventRoute(id, 'exports'), t('common.screen.exports')],
  [eventRoute(id, 'gifts'), t('common.screen.gifts')],
  ['/nowhere', t('events.notFound.page.title')],
];

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const hostViews = (matches) => screen.root.findAll((node) => typeof node.type === 'string' && matches(node));

async function visit(route) {
  act(() => router.push(route));
  // Nothing is laid out here, and a plan is drawn only once it knows its size.
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  for (const plan of screen.queryAllByRole('img')) fireEvent(plan, 'layout', { nativeEvent: { layout } });
  await settle();
}

let complaints;
beforeEach(async () => {
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  putEvent(doc);
  renderRouter(path.join(__dirname, '../../app'), { concurrentRoot: true });
  await settle();
});

test('every screen opens with no error or warning', async () => {
  expect(screen.getByText(doc.event.name)).toBeTruthy();
  for (const [route, heading] of SCREENS) {
    await visit(route);
    expect(screen.getAllByRole('heading', { name: heading })).not.toEqual([]);
    // A browser shows text outside a Text, and a phone does not.
    const stray = hostViews((node) => !/Text|TSpan/.test(node.type)).flatMap((node) =>
      node.children.filter((child) => typeof child === 'string'),
    );
    expect(stray).toEqual([]);
    if (route !== hubRoute(id)) act(() => router.back());
  }
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a second tap does not reach the screen that the first one left', async () => {
  const isIntercepted = (node) =>
    node !== null && (node.props.onStartShouldSetResponderCapture?.({}) || isIntercepted(node.parent));
  const settings = screen.getByLabelText(t('common.screen.settings'));
  expect(isIntercepted(settings)).toBe(false);
  fireEvent.press(settings);
  expect(isIntercepted(settings)).toBe(true);
  expect(isIntercepted(screen.getByLabelText(t('common.back')))).toBe(false);
  await settle();
});

if (Platform.OS === 'ios') {
  /** For the stack of events and the event's own, whether a swipe leaves its top screen. */
  const swipes = () =>
    hostViews((node) => node.type === 'RNSScreenStack').map((stack) => {
      const screens = stack.findAll((node) => node.type === 'RNSScreen' && stackOf(node) === stack);
      return screens[screens.length - 1].props.gestureEnabled !== false;
    });
  const stackOf = (node) => (node.parent.type === 'RNSScreenStack' ? node.parent : stackOf(node.parent));

  test('the back swipe takes neither a pan on the plan nor an open sheet', async () => {
    await visit(hubRoute(id));
    expect(swipes()[0]).toBe(true);
    await visit(eventRoute(id, 'plan'));
    expect(swipes()).toEqual([false, false]);

    await visit(eventRoute(id, 'guests/groups'));
    expect(swipes()).toEqual([false, true]);
    fireEvent.press(screen.getByText(sortedByName(doc.groups, 'en')[0].name));
    expect(swipes()).toEqual([false, false]);
    fireEvent.press(screen.getByLabelText(t('common.close')));
    await settle();
    expect(swipes()).toEqual([false, true]);
  });
}
