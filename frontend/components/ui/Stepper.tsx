import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useT } from '@/hooks/useT';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The value as it is shown, with its unit. */
  valueText?: string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  valueText,
}: StepperProps): ReactElement {
  const t = useT();
  return (
    <Row>
      <Text style={styles.label}>{label}</Text>
      <IconButton
        filled
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="heading" centered aria-live="polite" style={styles.value}>
        {valueText ?? t.number(value)}
      </Text>
      <IconButton
        filled
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { minWidth: 40, flexShrink: 0 } });
