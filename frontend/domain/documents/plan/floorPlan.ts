import { needsSeat, seatCount } from '../../event/lookup';
import type { Work } from '../../work';
import { headCount, type PrintJob } from '../job';
import { frame } from '../page/frame';
import type { Page } from '../page/paper';
import { areaPages } from './areas';
import { legendIn, roomSize } from './legend';
import { mealMarks } from './mealMarks';
import { oneSheetPages } from './oneSheet';
import { setUpPages } from './setUp';

function summaryOf(job: PrintJob): string[] {
  const { doc, settings, t } = job;
  if (settings.planLayout === 'setUp')
    return [
      t('common.tables', { count: doc.tables.length }),
      t('documents.paper.setUp.chairs', { count: seatCount(doc) }),
    ];
  const count = doc.guests.filter(needsSeat).length;
  return [headCount(job), ...(count > 0 ? [t('documents.paper.notShown', { count })] : []), ...roomSize(job)];
}

export function* floorPlanPages(job: PrintJob): Work<Page[]> {
  const { body, around } = frame(job, summaryOf(job).join(' · '), 'tight');
  const { planLayout } = job.settings;
  if (planLayout === 'setUp') return around(yield* setUpPages(job, legendIn(job, body)));
  const marks = mealMarks(job);
  const pages = planLayout === 'areas' ? areaPages : oneSheetPages;
  return around(yield* pages(job, legendIn(job, body, marks), marks));
}
