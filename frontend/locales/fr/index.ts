import { autoSeat } from './autoSeat';
import { backup } from './backup';
import { circles } from './circles';
import { common } from './common';
import { csvImport } from './csvImport';
import { documents } from './documents';
import { events } from './events';
import { finalCheck } from './finalCheck';
import { gifts } from './gifts';
import { guests } from './guests';
import { room } from './room';
import { roomPlan } from './roomPlan';
import { rules } from './rules';
import { seating } from './seating';

export const fr = {
  common,
  events,
  backup,
  guests,
  circles,
  csvImport,
  rules,
  autoSeat,
  seating,
  finalCheck,
  room,
  roomPlan,
  documents,
  gifts,
};
