import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, fraction || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: radius.pill, backgroundColor: colors.action },
}));
