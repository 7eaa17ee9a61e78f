import type { ReactElement } from 'react';

import { Pill } from '@/components/ui';
import { daysBetween } from '@/domain/event/calendar';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';

export function Countdown({ date }: { date: string | null }): ReactElement | null {
  const t = useT();
  const today = useToday();
  if (date === null) return null;
  const count = daysBetween(today, date);
  if (count < 0) return <Pill tone="quiet" label={t('events.when.past')} />;
  if (count === 0) return <Pill tone="success" label={t('events.when.today')} />;
  return <Pill label={t('events.when.ahead', { count })} />;
}
