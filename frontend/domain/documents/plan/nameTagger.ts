import { groupBy } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { BoxIndex } from '../../floorPlan/boxIndex';
import { chairsAt } from '../../floorPlan/chairs';
import { type Box, boxOf, disc, gapBetween, grow, type Shape, shapeOf } from '../../floorPlan/geometry';
import { bodyOf, topsOf } from '../../floorPlan/items';
import { CHAIR } from '../../floorPlan/tableLayout';
import type { Work } from '../../work';
import { CARD_OVERLAP, GAPS, type Lettering, type NameTag, tagsFor, type TagStyle } from './nameTags';

interface Obstacle {
  shape: Shape;
  kind: 'caption' | 'top' | 'chair' | 'name';
  owner?: Table;
  sitter?: Guest | null;
}

interface Tagging extends Lettering {
  doc: EventDocument;
  /** Floor that other text covers. */
  captions: readonly Box[];
}

/** The floor that a guest's tag must leave between itself and an obstacle. */
function clearance(
  { em, isCard }: NameTag,
  guest: Guest,
  table: Table,
  { kind, owner, sitter }: Obstacle,
): number {
  if (isCard && sitter === guest) return -Infinity;
  if (isCard) return kind === 'top' && owner === table ? -CARD_OVERLAP - 1 : GAPS.toCard * em;
  if (owner !== table) return GAPS.toStranger * em;
  return kind === 'name' ? GAPS.toNeighbour * em : -1;
}

const addTo = (ground: BoxIndex<Obstacle>, obstacle: Obstacle): void =>
  ground.add(boxOf(obstacle.shape), obstacle);

/** Sets names on a floor, a few tables at a time, clear of furniture and of each other. */
export class NameTagger {
  readonly tags = new Map<Table, NameTag[]>();
  private readonly ground = new BoxIndex<Obstacle>(150);

  constructor(private readonly given: Tagging) {
    const { doc, captions } = given;
    for (const caption of captions) addTo(this.ground, { shape: shapeOf(caption), kind: 'caption' });
    for (const owner of doc.tables) {
      for (const shape of topsOf(owner)) addTo(this.ground, { shape, kind: 'top', owner });
      for (const chair of chairsAt(owner, doc.guests))
        addTo(this.ground, { shape: disc(chair, CHAIR), kind: 'chair', owner, sitter: chair.guest });
    }
  }

  /** Gives these tables the first style in which all their names fit, and says whether there was one. */
  *tag(tables: readonly Table[]): Work<boolean> {
    for (const style of this.given.placing.styles) {
      const tagged = yield* this.attempt(tables, style);
      for (const [owner, tags] of tagged ?? []) {
        this.tags.set(owner, tags);
        for (const { shape } of tags) addTo(this.ground, { shape, kind: 'name', owner });
      }
      if (tagged) return true;
    }
    return false;
  }

  private *attempt(tables: readonly Table[], style: TagStyle): Work<Map<Table, NameTag[]> | null> {
    const trial = new BoxIndex<Obstacle>(150);
    const isClear = (tag: NameTag, guest: Guest, table: Table): boolean => {
      const near = grow(boxOf(tag.shape), GAPS.toStranger * tag.em);
      const blocks = (obstacle: Obstacle): boolean =>
        gapBetween(tag.shape, obstacle.shape) < clearance(tag, guest, table, obstacle);
      return !trial.some(near, blocks) && !this.ground.some(near, blocks);
    };
    const tagged = new Map<Table, NameTag[]>();
    for (const owner of tables) {
      yield tagged.size / tables.length;
      const tags: NameTag[] = [];
      for (const chair of chairsAt(owner, this.given.doc.guests)) {
        const { guest } = chair;
        if (!guest) continue;
        const tag = tagsFor(guest, chair, style, this.given).find((each) => isClear(each, guest, owner));
        if (!tag) return null;
        addTo(trial, { shape: tag.shape, kind: 'name', owner });
        tags.push(tag);
      }
      tagged.set(owner, tags);
    }
    return tagged;
  }
}

/** Tables that look alike on the page, whose names should therefore stand alike. */
export const alikeTables = (tables: readonly Table[]): Table[][] => [
  ...groupBy(tables, (table) => `${table.shape} ${bodyOf(table).round || table.rotation % 180}`).values(),
];
