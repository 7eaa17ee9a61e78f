import type { PlanColours } from '@/domain/floorPlan/drawing/primitives';

import { type Mode, PALETTES } from './palettes';

function shared(mode: Mode): Pick<PlanColours, 'ground' | 'text' | 'action' | 'warning' | 'danger'> {
  const { ground, text, action, warning, danger } = PALETTES[mode];
  return { ground, text, action, warning, danger };
}

/** The floor plan's inks. */
export const planColours: Record<Mode, PlanColours> = {
  dark: {
    ...shared('dark'),
    floor: '#141922',
    grid: '#1D2430',
    wall: '#66768A',
    quietText: '#A9B8BE',
    tableTop: '#232C3A',
    tableEdge: '#4A586C',
    emptyChair: '#76879A',
    confirmed: '#10B981',
    pending: '#F59E0B',
    locked: '#A78BFF',
    categories: ['#4FB8FF', '#FF9F45', '#5FD68B', '#F47FC4', '#F2DC5D', '#B49BFF', '#4FDCD4', '#FF7A70'],
    elements: {
      entrance: '#9FB4C7',
      stage: '#F08BD8',
      danceFloor: '#A78BFF',
      buffet: '#F5B85C',
      bar: '#5CD2F5',
      kidsArea: '#8FD96B',
      pillar: '#9FB4C7',
      roundItem: '#9FB4C7',
      rectItem: '#9FB4C7',
    },
  },
  light: {
    ...shared('light'),
    floor: '#FFFFFF',
    grid: '#EAE7DF',
    wall: '#5A5E69',
    quietText: '#5A5E69',
    tableTop: '#F3EEE3',
    tableEdge: '#B3AB9A',
    emptyChair: '#858994',
    confirmed: '#0B8A60',
    pending: '#B8720A',
    locked: '#5B3FD9',
    categories: ['#1673C9', '#D2600A', '#1C8C4A', '#C7338C', '#9A7B00', '#7048D8', '#00868A', '#CC3333'],
    elements: {
      entrance: '#475569',
      stage: '#A02A83',
      danceFloor: '#5B3FD9',
      buffet: '#8A5608',
      bar: '#076A8F',
      kidsArea: '#356B17',
      pillar: '#475569',
      roundItem: '#475569',
      rectItem: '#475569',
    },
  },
};
