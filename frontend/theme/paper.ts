import type { PlanColours } from '@/domain/floorPlan/drawing/primitives';

/** Paper is always light, whatever the screen's appearance. */
export const PAPER = {
  white: '#FFFFFF',
  ink: '#1C1B1F',
  quiet: '#5E5C63',
  edge: '#77747B',
  rule: '#C9C6C0',
  wash: '#F3F1EC',
} as const;

const CHAIR = '#E3E1DD';
const FIXTURE = '#4B5A66';

/** On the screen a colour is a status or a mark. Paper shows neither, so the plan is in greys. */
export const PAPER_PLAN: PlanColours = {
  ground: PAPER.white,
  grid: PAPER.wash,
  floor: PAPER.white,
  wall: PAPER.ink,
  text: PAPER.ink,
  quietText: PAPER.quiet,
  tableTop: PAPER.wash,
  tableEdge: PAPER.edge,
  emptyChair: '#85838A',
  confirmed: CHAIR,
  pending: CHAIR,
  locked: CHAIR,
  action: PAPER.ink,
  warning: PAPER.ink,
  danger: PAPER.ink,
  categories: [CHAIR],
  elements: {
    entrance: FIXTURE,
    stage: FIXTURE,
    danceFloor: FIXTURE,
    buffet: FIXTURE,
    bar: FIXTURE,
    kidsArea: FIXTURE,
    pillar: FIXTURE,
    roundItem: FIXTURE,
    rectItem: FIXTURE,
  },
};

/** On a detail page, the tables that belong to other pages. */
export const PAPER_PLAN_FADED: PlanColours = {
  ...PAPER_PLAN,
  tableTop: 'none',
  tableEdge: '#D5D3CE',
};

export interface PaperPalette {
  /** The ground of the chart, from top to bottom. */
  ground: readonly [string, string];
  ink: string;
  /** Headings. Dark enough for text on the ground, in colour or in grey. */
  accent: string;
  /** Decoration only. */
  trim: readonly string[];
}

export const PAPER_PALETTES = {
  classic: { ground: ['#FFFDF7', '#F7EFDD'], ink: '#26211A', accent: '#7A5B1E', trim: ['#B08D45'] },
  garden: {
    ground: ['#FBFDF8', '#E9F1E4'],
    ink: '#1F2A22',
    accent: '#37603F',
    trim: ['#5F8562', '#8FAE8B', '#B9CDB0'],
  },
  modern: { ground: ['#FFFFFF', '#FFFFFF'], ink: '#15171C', accent: '#15171C', trim: ['#D9481F'] },
  confetti: {
    ground: ['#FFF7F3', '#F3F1FF'],
    ink: '#231F3D',
    accent: '#4333A0',
    trim: ['#F2617A', '#F6B73C', '#2FB5A8', '#7C6BE6'],
  },
} as const satisfies Record<string, PaperPalette>;
