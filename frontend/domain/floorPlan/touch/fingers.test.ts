import { buildEvent } from '@/testing/buildEvent';

import { cameraLimits, toRoom, toScreen } from '../camera';
import { fromFrame } from '../geometry';
import { itemsOf, planBounds } from '../items';
import { edgeScrolled, isInScrollBand } from './edgeScroll';
import { fingersDown, fingersMoved, fingersUp, slideAfter } from './fingers';
import { grabAt, resizeHandleAt, selectionOf, targetOf, turnHandleAt } from './targets';

const CAMERA = { scale: 0.5, left: 0, top: 0 };
const doc = buildEvent({
  room: { width: 4000, depth: 4000 },
  roomElements: [{ x: 1400, y: 1400, rotation: 90 }],
  tables: [
    { x: 400, y: 400 },
    { x: 800, y: 700 },
    { x: 400, y: 1200, pinned: true },
  ],
});
const targets = itemsOf(doc).map(targetOf);
const stageWith = (selected) => ({
  targets,
  selection: selected < 0 ? null : selectionOf(targets, selected, CAMERA.scale),
  roomCentre: null,
  limits: cameraLimits(planBounds(doc), { width: 900, height: 900 }),
});
const finger = (point, id = 0) => ({ id, ...toScreen(CAMERA, point) });

function drag(from, to, selected = -1) {
  const stage = stageWith(selected);
  return fingersMoved(fingersDown(null, [finger(from)], stage, CAMERA), [finger(to)], stage, CAMERA, 0);
}

test('a finger that barely moves is still a tap', () => {
  expect(drag({ x: 400, y: 400 }, { x: 410, y: 400 }).touch.mode).toBe('resting');
});

test('an item travels exactly as far as the finger, wherever it was taken', () => {
  const { touch, camera } = drag({ x: 450, y: 380 }, { x: 550, y: 430 });
  expect(touch.held).toMatchObject({ body: { x: 500, y: 450 }, guideX: null, guideY: null });
  expect(camera).toBe(CAMERA);
});

test("an item snaps to a neighbour's centre line", () => {
  expect(drag({ x: 400, y: 400 }, { x: 500, y: 690 }).touch.held).toMatchObject({
    body: { x: 500, y: 700 },
    guideY: 700,
  });
});

test('bare floor and pinned items pan', () => {
  for (const y of [100, 1200])
    expect(drag({ x: 400, y }, { x: 300, y }).camera).toEqual({ ...CAMERA, left: -50 });
});

test('the handle turns freely, with a light pull to each 15 degrees', () => {
  const handle = turnHandleAt(targets[1], 0, CAMERA.scale);
  const turnedTo = (rotation) =>
    drag(handle, fromFrame({ x: 400, y: 400, rotation }, { x: 0, y: -300 }), 1).touch.held.body.rotation;
  expect([37, 43, 183, 352].map(turnedTo)).toEqual([37, 45, 180, 352]);
});

test('the corner handle resizes a turned element and keeps its opposite corner', () => {
  const handle = resizeHandleAt(targets[0], CAMERA.scale);
  const { body } = drag(handle, { x: handle.x, y: handle.y + 200 }, 0).touch.held;
  expect(body).toMatchObject({ width: 600, height: 400 });
  expect([body.x, body.y].map(Math.round)).toEqual([1400, 1500]);
});

test('a second finger puts the item back and pinches, with the floor staying under both', () => {
  const stage = stageWith(-1);
  const held = drag({ x: 400, y: 400 }, { x: 600, y: 400 }).touch;
  const both = fingersDown(held, [finger({ x: 1000, y: 400 }, 1)], stage, CAMERA);
  expect(both.held).toBeNull();
  const spread = finger({ x: 1400, y: 400 }, 1);
  const { touch, camera } = fingersMoved(both, [spread], stage, CAMERA, 0);
  expect(camera.scale).toBe(1);
  expect(toRoom(camera, spread)).toEqual({ x: 1000, y: 400 });
  expect(fingersUp(touch, [spread])).toMatchObject({ mode: 'camera', fingers: [{ id: 0 }] });
});

test('a thrown floor slides on, and one set down stays', () => {
  const stage = stageWith(-1);
  const first = drag({ x: 400, y: 100 }, { x: 360, y: 100 });
  const { touch, camera } = fingersMoved(first.touch, [finger({ x: 320, y: 100 })], stage, first.camera, 20);
  expect(slideAfter(touch, stage, camera, 30).left).toBeLessThan(camera.left - 50);
  expect(slideAfter(touch, stage, camera, 200)).toBeNull();
});

test('an item dragged off the canvas waits where it was', () => {
  expect(drag({ x: 400, y: 400 }, { x: 500, y: 1900 }).touch.held.body).toBe(targets[1].body);
});

test('the turn handle finds clear floor, and never takes the drag of the next table', () => {
  const grid = [0, 300, 600].flatMap((y) => [0, 300, 600].map((x) => ({ x, y })));
  const packed = buildEvent({ tables: grid }).tables.map(targetOf);
  for (const scale of [0.08, 0.15, 0.2, 0.3, 0.5, 1]) {
    const camera = { scale, left: 0, top: 0 };
    const selection = selectionOf(packed, 4, scale);
    for (const [index, { body }] of packed.entries())
      for (const rotation of [0, 90, 180, 270]) {
        const at = toScreen(camera, fromFrame({ ...body, rotation }, { x: 0, y: 70 }));
        expect(grabAt(packed, selection, camera, at)).toEqual({ index, hold: 'move' });
      }
  }
  expect(selectionOf(packed, 4, 0.3).turnBearing).toBe(45);
});

test('a small element moves wherever it is taken, and is resized only by its handle', () => {
  const small = buildEvent({ roomElements: [{ kind: 'rectItem', x: 0, y: 0, width: 40, height: 40 }] });
  const pillar = small.roomElements.map(targetOf);
  const camera = { scale: 0.2, left: 0, top: 0 };
  const holdAt = (point) => grabAt(pillar, selectionOf(pillar, 0, 0.2), camera, toScreen(camera, point)).hold;
  expect([0, 20, 35].map((by) => holdAt({ x: by, y: by }))).toEqual(['move', 'move', 'move']);
  expect(holdAt(resizeHandleAt(pillar[0], 0.2))).toBe('resize');
});

test('the floor within a U is floor', () => {
  const u = buildEvent({ tables: [{ shape: 'U', seats: 40, sides: 'one', x: 0, y: 0 }] }).tables.map(
    targetOf,
  );
  expect(grabAt(u, null, CAMERA, { left: 0, top: 0 })).toBeNull();
  expect(grabAt(u, null, CAMERA, toScreen(CAMERA, u[0].pieces[1]))).toEqual({ index: 0, hold: 'move' });
});

test('the plan scrolls under a finger that stays at its edge, as far as there is plan', () => {
  const { limits } = stageWith(-1);
  const edge = { left: 895, top: 400 };
  expect(
    [edge, { left: 450, top: 400 }, { left: 895, top: 950 }].map((at) => isInScrollBand(at, limits)),
  ).toEqual([true, false, false]);
  expect(edgeScrolled(CAMERA, edge, limits, 100, 16)).toEqual(CAMERA);
  expect(edgeScrolled(CAMERA, edge, limits, 600, 16)).toEqual({ ...CAMERA, left: expect.closeTo(-10, 0) });
  const whole = { scale: 0.2, left: 50, top: 60 };
  expect(edgeScrolled(whole, edge, limits, 600, 16)).toEqual(whole);
});
