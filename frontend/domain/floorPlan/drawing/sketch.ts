import { type Camera, type ScreenPoint, toScreen } from '../camera';
import { type Box, boxAround, fromFrame, type RoomPoint, type Shape, shapeOf } from '../geometry';
import { FIGURES, figuresWidth, GLYPH_UNITS, scaleGlyph } from './glyphs';
import { type IconName, ICONS } from './icons';
import type { Paint, PathPrimitive, Primitive } from './primitives';
import { LINE_HEIGHT, textWidth } from './textWidth';

/** From the middle of a line of text down to its baseline, in ems. */
const BASELINE_DROP = 0.35;
/** A figure's glyph, in ems, to be as high as a font's. */
const FIGURE_SIZE = 0.88;

export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** A circle from its leftmost point. One that runs against the clock cuts a hole in a figure of the same paint. */
export function ringFromLeft(radius: number, isClockwise = true): string {
  const r = tenths(radius);
  const half = `a${r} ${r} 0 1 ${Number(isClockwise)}`;
  return `${half} ${2 * r} 0${half} ${-2 * r} 0z`;
}

export interface TextStyle {
  /** In points. */
  size: number;
  bold: boolean;
  fill: string;
}

/**
 * Takes figures in the room and collects primitives in the frame. Figures that share a Paint object
 * join one path, in the place of the first, because each path is a native view on a phone.
 */
export class Sketch {
  readonly primitives: Primitive[] = [];
  private readonly paths = new Map<Paint, PathPrimitive>();
  private readonly glyphPaints = new Map<string, Paint>();
  private readonly scaledGlyphs = new Map<string, Map<number, string>>();

  constructor(readonly camera: Camera) {}

  /** The centimetres that a length in points covers. */
  span(points: number): number {
    return points / this.camera.scale;
  }

  line(paint: Paint, ...points: RoomPoint[]): void {
    this.add(paint, `M${points.map((point) => this.at(point)).join('L')}`);
  }

  circle(paint: Paint, centre: RoomPoint, radius: number): void {
    this.stamp(paint, { x: centre.x - radius, y: centre.y }, ringFromLeft(radius * this.camera.scale));
  }

  /** Relative path data, in points, from a place in the room. What repeats is written out once, and stamped. */
  stamp(paint: Paint, start: RoomPoint, d: string): void {
    this.add(paint, `M${this.at(start)}${d}`);
  }

  polygon(paint: Paint, corners: readonly RoomPoint[]): void {
    this.add(paint, `M${corners.map((corner) => this.at(corner)).join('L')}z`);
  }

  /** Clockwise between two bearings, 0 being up. */
  arc(paint: Paint, centre: RoomPoint, radius: number, from: number, to: number): void {
    const r = tenths(radius * this.camera.scale);
    const end = (rotation: number): string =>
      this.at(fromFrame({ x: centre.x, y: centre.y, rotation }, { x: 0, y: -radius }));
    this.add(paint, `M${end(from)}A${r} ${r} 0 ${to - from > 180 ? 1 : 0} 1 ${end(to)}`);
  }

  shape(paint: Paint, shape: Shape, cornerRadius = 0): void {
    if (shape.round) return this.circle(paint, shape, shape.width / 2);
    const [w, h] = [shape.width / 2, shape.height / 2];
    const r = Math.min(cornerRadius, w, h);
    const at = (x: number, y: number): string => this.at(fromFrame(shape, { x, y }));
    this.add(
      paint,
      `M${at(r - w, -h)}L${at(w - r, -h)}Q${at(w, -h)} ${at(w, r - h)}L${at(w, h - r)}Q${at(w, h)} ${at(w - r, h)}` +
        `L${at(r - w, h)}Q${at(-w, h)} ${at(-w, h - r)}L${at(-w, r - h)}Q${at(-w, -h)} ${at(r - w, -h)}z`,
    );
  }

  /** An upright icon, `size` points wide, whose `weight` is in the units of its glyph. */
  icon(name: IconName, centre: RoomPoint, size: number, stroke: string, weight = 1.8): void {
    const paint = this.glyphPaint(name, stroke, (weight * size) / GLYPH_UNITS);
    this.glyph(paint, ICONS[name], toScreen(this.camera, centre), size);
  }

  /** Digits and slashes, as strokes. */
  figures(text: string, centre: RoomPoint, { size, bold, fill }: TextStyle): void {
    const { left, top } = toScreen(this.camera, centre);
    const paint = this.glyphPaint('figures', fill, size * (bold ? 0.13 : 0.095));
    let start = left - (figuresWidth(text) * size) / 2;
    for (const figure of text) {
      const width = figuresWidth(figure) * size;
      this.glyph(paint, FIGURES[figure], { left: start + width / 2, top }, size * FIGURE_SIZE);
      start += width;
    }
  }

  /** One line about a centre, turned clockwise by `rotation`. */
  text(text: string, centre: RoomPoint, { size, bold, fill }: TextStyle, rotation = 0): void {
    const baseline = fromFrame({ ...centre, rotation }, { x: 0, y: this.span(size * BASELINE_DROP) });
    const { left, top } = toScreen(this.camera, baseline);
    const place = { x: tenths(left), y: tenths(top), ...(rotation !== 0 && { rotation: tenths(rotation) }) };
    this.primitives.push({ type: 'text', ...place, text, size: tenths(size), bold, fill });
  }

  /** What follows joins no earlier path, so it lies above all that came before. */
  newLayer(): void {
    this.glyphPaints.clear();
  }

  /** Text on a patch of colour, so that no line runs through it. Returns the floor that it covers. */
  tag(text: string, centre: RoomPoint, style: TextStyle, patch: string): Box {
    const em = this.span(style.size);
    const box = boxAround(centre, {
      width: (textWidth(text, 1, style.bold) + 0.3) * em,
      height: LINE_HEIGHT * em,
    });
    this.shape({ fill: patch }, shapeOf(box), em / 3);
    this.text(text, centre, style);
    return box;
  }

  private glyph(paint: Paint, glyph: string, { left, top }: ScreenPoint, size: number): void {
    const sizes = this.scaledGlyphs.get(glyph) ?? new Map<number, string>();
    const d = sizes.get(size) ?? scaleGlyph(glyph, size);
    this.scaledGlyphs.set(glyph, sizes.set(size, d));
    this.add(paint, `M${tenths(left - size / 2)} ${tenths(top - size / 2)}${d}`);
  }

  private glyphPaint(name: string, stroke: string, width: number): Paint {
    const strokeWidth = tenths(width);
    const key = `${name} ${stroke} ${strokeWidth}`;
    const paint = this.glyphPaints.get(key) ?? { stroke, strokeWidth };
    this.glyphPaints.set(key, paint);
    return paint;
  }

  private at(point: RoomPoint): string {
    const { left, top } = toScreen(this.camera, point);
    return `${tenths(left)} ${tenths(top)}`;
  }

  private add(paint: Paint, d: string): void {
    const path = this.paths.get(paint);
    if (path) {
      path.d += d;
      return;
    }
    const first: PathPrimitive = { type: 'path', d, ...paint };
    this.paths.set(paint, first);
    this.primitives.push(first);
  }
}
