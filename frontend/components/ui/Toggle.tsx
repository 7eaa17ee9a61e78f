import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, space, themedStyles } from '@/theme';

import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, value, onChange, hint, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {Boolean(hint) && (
          <Text variant="meta" tone="quiet">
            {hint}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  track: { width: 48, padding: 3, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.quiet },
  trackOn: { alignItems: 'flex-end', borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.inverse },
}));
