import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { radius, size, space, themedStyles, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { type Ink, Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'inverse',
  action: 'inverse',
  outline: 'text',
  danger: 'danger',
  link: 'action',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is a screen's one main step; `action` is the cyan pill; `link` is text alone. */
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Smaller, for a row of action pills. */
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** For screen readers, where the visible label is the same on many rows. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'outline', icon, compact, grow, disabled, busy, spokenLabel } = props;
  const styles = useStyles();
  const colors = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.base, compact && styles.compact, styles[variant], grow && styles.grow]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={compact ? 16 : 18} tone={ink} />}
      <Text variant={compact ? 'small' : 'body'} tone={ink} bold centered={variant !== 'link'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.field,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.touch, paddingHorizontal: 14, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.text },
  action: { backgroundColor: colors.action },
  outline: { backgroundColor: colors.subtle, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.tint.danger },
  link: { paddingHorizontal: 0 },
}));
