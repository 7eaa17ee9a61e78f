import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTapGuard } from '@/hooks/useTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** What every control is built on: it has a label, shows that it was pressed and ignores a stray tap. */
export function Touchable({ label, style, disabled, onPress, ...rest }: TouchableProps): ReactElement {
  const isStray = useTapGuard(label);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...rest}
      onPress={(event) => isStray(event) || onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
