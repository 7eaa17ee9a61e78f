import { autoSeat } from './autoSeat';
import { backup } from './backup';
import { common } from './common';
import { csvImport } from './csvImport';
import { documents } from './documents';
import { events } from './events';
import { finalCheck } from './finalCheck';
import { gifts } from './gifts';
import { guests } from './guests';
import { roomPlan } from './roomPlan';
import { seating } from './seating';

export const zhHans = {
  common,
  events,
  backup,
  guests,
  csvImport,
  autoSeat,
  seating,
  finalCheck,
  roomPlan,
  documents,
  gifts,
};
