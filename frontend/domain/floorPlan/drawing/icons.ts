/** Line icons on a square of 24 units. They are paths so that paper needs no icon font. */
export const ICONS = {
  entrance: 'M11 4h6a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2h-6M3 12h11M10.5 8.5L14 12l-3.5 3.5',
  stage: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM6 11a6 6 0 0 0 12 0M12 17v4M8.5 21h7',
  danceFloor:
    'M9 17.5V6l11-2.5V15M9 10l11-2.5M9 17.5a2.5 2.5 0 0 1-5 0a2.5 2.5 0 0 1 5 0M20 15a2.5 2.5 0 0 1-5 0a2.5 2.5 0 0 1 5 0',
  buffet: 'M4 16a8 8 0 0 1 16 0zM2.5 19.5h19M12 8V5.5M10 5.5h4',
  bar: 'M4 4.5h16L12 13zM12 13v7M8 20h8M7.5 8h9',
  kidsArea:
    'M12 16c-3 0-6-3.5-6-7.5a6 6 0 0 1 12 0c0 4-3 7.5-6 7.5zM12 16c-2 2 2 3.5 0 6M9 8.5a3 3 0 0 1 3-3',
  pillar: 'M5 4h14M7 7h10M7 17h10M5 20h14M9 7v10M12 7v10M15 7v10',
  roundItem: 'M5 12a7 7 0 0 1 14 0a7 7 0 0 1-14 0',
  rectItem: 'M4 7h16v10H4z',
  lock: 'M6 11h12v8H6zM8.5 11V8.5a3.5 3.5 0 0 1 7 0V11',
  pin: 'M8 4h8M9.5 4v6L7 14h10l-2.5-4V4M12 14v6',
  issue: 'M12 6v7M12 17.5v.1',
  misplaced: 'M5.5 5.5h9v9h-9zM9.5 9.5h9v9h-9z',
  suits: 'M6.5 12.5l4 4l7-8.5',
  clash: 'M6 12h12',
  party: 'M9.3 8a2.7 2.7 0 0 1 5.4 0a2.7 2.7 0 0 1-5.4 0M6.5 18a5.5 4 0 0 1 11 0',
  together: 'M12 18.5L6.4 12.7a3.7 3.7 0 0 1 5.6-4.8a3.7 3.7 0 0 1 5.6 4.8z',
  apart: 'M5 12h14M8.5 8.5L5 12l3.5 3.5M15.5 8.5L19 12l-3.5 3.5',
  turn: 'M18.5 12a6.5 6.5 0 1 1-2.2-4.9M17 3.5v4h-4',
  resize: 'M7 7l10 10M7 12V7h5M17 12v5h-5',
} as const;

export type IconName = keyof typeof ICONS;
