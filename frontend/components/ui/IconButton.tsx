import type { ReactElement } from 'react';

import { radius, size, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import type { Ink } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Ink;
  /** On a disc, to stand out from a plan or a field. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, filled, disabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.base, filled && styles.filled]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  base: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
