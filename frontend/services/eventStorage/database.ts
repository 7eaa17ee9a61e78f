/** Where a browser keeps events: each one's text, under its id. */
export const DATABASE = { name: 'seating-planner', version: 1, store: 'events' } as const;
