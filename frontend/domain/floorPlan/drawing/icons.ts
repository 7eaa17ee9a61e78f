/** Line icons, as glyphs. They are paths so that paper needs no icon font. */
export const ICONS = {
  entrance: 'm11 4h6a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2h-6m-8-8h11m-3.5-3.5l3.5 3.5l-3.5 3.5',
  stage: 'm9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zm-3 5a6 6 0 0 0 12 0m-6 6v4m-3.5 0h7',
  danceFloor:
    'm9 17.5v-11.5l11-2.5v11.5m-11-5l11-2.5m-11 10a2.5 2.5 0 0 1-5 0a2.5 2.5 0 0 1 5 0m11-2.5a2.5 2.5 0 0 1-5 0a2.5 2.5 0 0 1 5 0',
  buffet: 'm4 16a8 8 0 0 1 16 0zm-1.5 3.5h19m-9.5-11.5v-2.5m-2 0h4',
  bar: 'm4 4.5h16l-8 8.5zm8 8.5v7m-4 0h8m-8.5-12h9',
  kidsArea:
    'm12 16c-3 0-6-3.5-6-7.5a6 6 0 0 1 12 0c0 4-3 7.5-6 7.5zm0 0c-2 2 2 3.5 0 6m-3-13.5a3 3 0 0 1 3-3',
  pillar: 'm5 4h14m-12 3h10m-10 10h10m-12 3h14m-10-13v10m3-10v10m3-10v10',
  roundItem: 'm5 12a7 7 0 0 1 14 0a7 7 0 0 1-14 0',
  rectItem: 'm4 7h16v10h-16z',
  lock: 'm6 11h12v8h-12zm2.5 0v-2.5a3.5 3.5 0 0 1 7 0v2.5',
  pin: 'm8 4h8m-6.5 0v6l-2.5 4h10l-2.5-4v-6m-2.5 10v6',
  issue: 'm12 6v7m0 4.5v.1',
  misplaced: 'm5.5 5.5h9v9h-9zm4 4h9v9h-9z',
  suits: 'm6.5 12.5l4 4l7-8.5',
  clash: 'm6 12h12',
  party: 'm9.3 8a2.7 2.7 0 0 1 5.4 0a2.7 2.7 0 0 1-5.4 0m-2.8 10a5.5 4 0 0 1 11 0',
  together: 'm12 18.5l-5.6-5.8a3.7 3.7 0 0 1 5.6-4.8a3.7 3.7 0 0 1 5.6 4.8z',
  apart: 'm5 12h14m-10.5-3.5l-3.5 3.5l3.5 3.5m7-7l3.5 3.5l-3.5 3.5',
  turn: 'm18.5 12a6.5 6.5 0 1 1-2.2-4.9m.7-3.6v4h-4',
  resize: 'm7 7l10 10m-10-5v-5h5m5 5v5h-5',
} as const;

export type IconName = keyof typeof ICONS;
