import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import { type Camera, type ScreenPoint, toScreen } from '@/domain/floorPlan/camera';
import type { RoomPoint } from '@/domain/floorPlan/geometry';

import { storedEvent } from './storage';

/** The fields of a guest on a chair. */
export const at = (tableId: string, seatIndex: number, fields = {}): object => ({
  tableId,
  seatIndex,
  ...fields,
});

/** Waits until the stored guests sit as given, each as "t1.0" or null. */
export const expectSeats = (page: Page, expected: (string | null)[]): Promise<void> =>
  expect
    .poll(async () =>
      (await storedEvent(page)).guests.map(({ tableId, seatIndex }) => tableId && `${tableId}.${seatIndex}`),
    )
    .toEqual(expected);

export const heading = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('heading', { name, exact: true });

/** The plan's camera in the window's own pixels, read from the page as it is drawn now. */
export function cameraNow(page: Page): Promise<Camera> {
  return page.getByTestId('camera').evaluate((element) => {
    const { left, top } = element.getBoundingClientRect();
    return { left, top, scale: new DOMMatrix(getComputedStyle(element).transform).a };
  });
}

/** Waits until no glide is under way. */
export async function cameraAtRest(page: Page): Promise<Camera> {
  for (let last = ''; ; await page.waitForTimeout(150)) {
    const camera = await cameraNow(page);
    if (JSON.stringify(camera) === last) return camera;
    last = JSON.stringify(camera);
  }
}

export async function onScreen(page: Page, point: RoomPoint): Promise<ScreenPoint> {
  return toScreen(await cameraAtRest(page), point);
}

export async function tapFloor(page: Page, point: RoomPoint): Promise<void> {
  const { left, top } = await onScreen(page, point);
  await page.touchscreen.tap(left, top);
}

export const shifted = ({ left, top }: ScreenPoint, right: number, down: number): ScreenPoint => ({
  left: left + right,
  top: top + down,
});

/** Real touches, sent through the browser's own input pipeline. */
export class Fingers {
  private points: ScreenPoint[] = [];

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async on(page: Page): Promise<Fingers> {
    return new Fingers(page, await page.context().newCDPSession(page));
  }

  down(...points: ScreenPoint[]): Promise<void> {
    return this.send('touchStart', points);
  }

  async moveTo(targets: ScreenPoint[], steps = 10): Promise<void> {
    const starts = this.points;
    for (let step = 1; step <= steps; step++) {
      const along = (from: ScreenPoint, to: ScreenPoint): ScreenPoint =>
        shifted(from, ((to.left - from.left) * step) / steps, ((to.top - from.top) * step) / steps);
      await this.send(
        'touchMove',
        starts.map((start, index) => along(start, targets[index])),
      );
    }
  }

  /** Holds still first, so that the floor is set down and not thrown. */
  async up(): Promise<void> {
    await this.page.waitForTimeout(120);
    await this.send('touchEnd', []);
  }

  cancel(): Promise<void> {
    return this.send('touchCancel', []);
  }

  async drag(from: ScreenPoint, to: ScreenPoint): Promise<void> {
    await this.down(from);
    await this.moveTo([to]);
    await this.up();
  }

  /** Sets out as soon as it lands, so that however slow the machine it is never a hold. */
  async swipe(from: ScreenPoint, right: number, down: number): Promise<void> {
    const to = shifted(from, right, down);
    await Promise.all([this.down(from), this.send('touchMove', [to])]);
    await this.up();
  }

  private async send(
    type: `touch${'Start' | 'Move' | 'End' | 'Cancel'}`,
    points: ScreenPoint[],
  ): Promise<void> {
    this.points = points;
    const touchPoints = points.map(({ left, top }, id) => ({ x: left, y: top, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

/** Rests a finger until the guests under it are lifted. */
export async function lift(page: Page, point: ScreenPoint): Promise<Fingers> {
  const fingers = await Fingers.on(page);
  await fingers.down(point);
  await page.getByTestId('carried').waitFor();
  return fingers;
}

export async function middleOfBox(locator: Locator): Promise<ScreenPoint> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('It is not on the page.');
  return { left: box.x + box.width / 2, top: box.y + box.height / 2 };
}

export const setMode = (page: Page, name: 'Room' | 'People'): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).tap();
