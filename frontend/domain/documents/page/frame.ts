import { PAPER } from '@/theme/paper';

import { eventDay, type PrintJob } from '../job';
import { fitText, heightOf } from '../type/lines';
import { textWidth } from '../type/measure';
import { type Box, inset, mm } from './paper';
import { line, stroke, text, textBlock } from './svg';

interface Frame {
  /** The space between heading and foot. */
  body: Box;
  /** Puts the heading and a numbered foot on each page. */
  around: (bodies: readonly string[]) => string[];
}

const FOOT_SIZE = 8.5;

export const pageNumber = ({ t }: PrintJob, index: number, total: number): string =>
  t('documents.paper.page', { page: index + 1, total });

/** The frame of the working documents: title, event name and date above, a summary and page number below. */
export function frame(job: PrintJob, summary: string): Frame {
  const { doc, settings, t, page } = job;
  const { x, y, width, height } = inset(page, mm(14));
  const right = x + width;
  const day = eventDay(job);
  const name = fitText(doc.event.name, 'serif', 25, {
    width: width - textWidth(day, 'italic', 13) - 24,
    height: 36,
  });
  const nameTop = y + 12;
  const ruleY = nameTop + heightOf(name) + 5;
  const quiet = { face: 'sans', color: PAPER.quiet } as const;

  const heading =
    text(t(`documents.kind.${settings.document}`), x, y + 7, 10, { ...quiet, face: 'bold' }) +
    textBlock(name, x, nameTop, { face: 'serif', color: PAPER.ink }) +
    text(day, right, ruleY - 5 - name.size * 0.28, 13, { face: 'italic', color: PAPER.ink, anchor: 'end' }) +
    line(x, ruleY, right, ruleY, stroke(PAPER.ink, 0.8));
  const foot = (index: number, total: number): string =>
    text(summary, x, y + height + 4, FOOT_SIZE, quiet) +
    text(pageNumber(job, index, total), right, y + height + 4, FOOT_SIZE, { ...quiet, anchor: 'end' });

  const top = ruleY + 16;
  return {
    body: { x, y: top, width, height: y + height - 14 - top },
    around: (bodies) => bodies.map((body, index) => heading + body + foot(index, bodies.length)),
  };
}
