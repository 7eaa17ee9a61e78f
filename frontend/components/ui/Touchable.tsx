import type { ReactElement, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

let lastPressed: unknown;

/** A browser counts clicks, and the second of two can land on a control that the first has just revealed. */
function isStray(event: GestureResponderEvent): boolean {
  if (Platform.OS !== 'web') return false;
  if ((event.nativeEvent as unknown as UIEvent).detail > 1 && event.currentTarget !== lastPressed)
    return true;
  lastPressed = event.currentTarget;
  return false;
}

/** What every control is built on: it has a label and shows that it was pressed. */
export function Touchable({ label, style, disabled, onPress, ...rest }: TouchableProps): ReactElement {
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
