import type { Status } from '@/domain/event/schema';
import type { Tone } from '@/theme';

import type { IconName } from './Icon';

/** How a reply looks everywhere. */
export const STATUS_LOOKS: Record<Status, { icon: IconName; tone: Tone }> = {
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
  pending: { icon: 'time-outline', tone: 'warning' },
  absent: { icon: 'close-circle-outline', tone: 'quiet' },
};
