import type { IconName } from '@/components/ui';
import type { Finding } from '@/domain/seating/rules';
import type { Tone } from '@/theme';

/** How a finding looks everywhere. */
export const FINDING_LOOKS: Record<Finding['kind'], { icon: IconName; tone: Tone }> = {
  overfull: { icon: 'alert-circle', tone: 'danger' },
  separation: { icon: 'flash', tone: 'danger' },
  outsider: { icon: 'ribbon', tone: 'danger' },
  unseated: { icon: 'person', tone: 'warning' },
  split: { icon: 'git-branch', tone: 'warning' },
  wish: { icon: 'heart-dislike', tone: 'warning' },
  reservation: { icon: 'ribbon', tone: 'warning' },
  child: { icon: 'happy-outline', tone: 'action' },
  stranded: { icon: 'help-circle-outline', tone: 'action' },
  thin: { icon: 'ellipse-outline', tone: 'action' },
};
