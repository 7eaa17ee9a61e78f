import { PAPER } from '@/theme/paper';

import { eventDay, type PrintJob } from '../job';
import { fitText, heightOf } from '../type/lines';
import { textWidth } from '../type/measure';
import { type Box, mm, type Page } from './paper';
import { line, stroke, text, textBlock } from './svg';

interface Frame {
  /** The space between heading and foot. */
  body: Box;
  /** Puts the heading and a numbered foot on each page. */
  around: (bodies: readonly Page[]) => Page[];
}

/** The floor plan needs all the sheet that a home printer reaches. */
const LOOKS = {
  roomy: { sides: mm(14), ends: mm(14), name: 24, small: 9, gap: 16 },
  tight: { sides: mm(7.5), ends: mm(9), name: 18, small: 7.5, gap: 6 },
};

export const pageNumber = ({ t }: PrintJob, index: number, total: number): string =>
  t('documents.paper.page', { page: index + 1, total });

/** By the device's clock. */
function printedAt({ printedAt: moment, t }: PrintJob): string {
  const local = new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000).toISOString();
  return t('documents.paper.printed', { day: t.day(local.slice(0, 10)), time: local.slice(11, 16) });
}

/**
 * The frame of the working documents. Above are the event's name and day, the title and the time of
 * printing, and below a summary and the page number.
 */
export function frame(job: PrintJob, summary: string, look: keyof typeof LOOKS = 'roomy'): Frame {
  const { sides: x, ends: y, name: largest, small, gap } = LOOKS[look];
  const [width, height] = [job.page.width - 2 * x, job.page.height - 2 * y];
  const right = x + width;
  const title = [job.title, eventDay(job)].filter(Boolean).join(' · ');
  const stamp = printedAt(job);
  const beside = Math.max(textWidth(title, 'bold', small * 1.1), textWidth(stamp, 'sans', small));
  const name = fitText(job.doc.event.name, 'serif', largest, {
    width: width - beside - 18,
    height: largest * 1.3,
  });
  const ruleY = y + largest * 1.35;
  const quiet = { face: 'sans', color: PAPER.quiet } as const;
  const heading =
    textBlock(name, x, ruleY - heightOf(name) - 2.5, { face: 'serif', color: PAPER.ink }) +
    text(title, right, ruleY - small * 2, small * 1.1, { face: 'bold', color: PAPER.ink, anchor: 'end' }) +
    text(stamp, right, ruleY - small * 0.75, small, { ...quiet, anchor: 'end' }) +
    line(x, ruleY, right, ruleY, stroke(PAPER.ink, 0.7));
  const foot = (index: number, total: number): string =>
    text(summary, x, y + height + 3, small, quiet) +
    text(pageNumber(job, index, total), right, y + height + 3, small, { ...quiet, anchor: 'end' });

  const top = ruleY + gap;
  return {
    body: { x, y: top, width, height: y + height - gap - top },
    around: (bodies) => bodies.map((body, index) => () => heading + body() + foot(index, bodies.length)),
  };
}
