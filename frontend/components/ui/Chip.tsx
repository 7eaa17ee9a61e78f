import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, space, themedStyles } from '@/theme';

import { FieldLabel } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts and does not choose. */
  selected?: boolean;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  role = 'checkbox',
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'action' : 'quiet';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" tone={tone} bold numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  hideLabel?: boolean;
}

/** One choice among a few short ones. */
export function ChipGroup<Value extends string | number | boolean | null>(
  props: ChipGroupProps<Value>,
): ReactElement {
  const { label, options, value, onChange, hideLabel } = props;
  const styles = useStyles();
  return (
    <Stack gap="xs">
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <Row wrap gap="none" role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { columnGap: space.sm },
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.subtle,
  },
  selected: { backgroundColor: colors.tint.action, borderColor: colors.action },
}));
