import { COLLECTIONS, type EventDocument } from './schema';

/** Beside null and the empty list, what an entity's field holds when a file leaves it out. */
const DEFAULTS: Record<string, unknown> = {
  locked: false,
  pinned: false,
  nameTyped: false,
  mix: false,
  reserved: false,
  timesFreed: 0,
};

const isDefault = (key: string, value: unknown): boolean =>
  value === null || value === DEFAULTS[key] || (Array.isArray(value) && value.length === 0);

// An edit shares the entities that it does not change, so it writes out only the others.
const texts = new WeakMap<object, string>();

function entityText(entity: object): string {
  let text = texts.get(entity);
  if (text === undefined) {
    const kept: Record<string, unknown> = {};
    for (const key in entity) if (!isDefault(key, entity[key as never])) kept[key] = entity[key as never];
    texts.set(entity, (text = JSON.stringify(kept)));
  }
  return text;
}

/** An event's members as JSON, without defaults: a field that a version adds takes no room until it is used. */
export const compactMembers = (doc: EventDocument): string =>
  Object.entries(doc)
    .map(([key, value]) =>
      COLLECTIONS.includes(key as never)
        ? `"${key}":[${(value as object[]).map(entityText).join()}]`
        : `"${key}":${JSON.stringify(value ?? null)}`,
    )
    .join();
