import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, IconButton, Row, Stack, Text } from '@/components/ui';
import { clamp } from '@/domain/floorPlan/geometry';
import { numberToType, readNumber } from '@/domain/floorPlan/units';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useT } from '@/hooks/useT';
import { size, space } from '@/theme';

interface NumberFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** What its buttons add. A value that is off the steps first lands on one. */
  step?: number;
  hasDecimals?: boolean;
  /** Reports every valid keystroke. Otherwise a typed number counts once the field is left. */
  isLive?: boolean;
  disabled?: boolean;
  onChange: (value: number) => void;
}

/** A number that can be stepped or typed. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { label, value, min, max, step = 1, hasDecimals, isLive, disabled, onChange } = props;
  const t = useT();
  const [typed, setTyped] = useState<string | null>(null);

  function read(text: string): number | null {
    const number = readNumber(text);
    return number !== null && number >= min && number <= max && (hasDecimals || Number.isInteger(number))
      ? number
      : null;
  }
  const entered = typed === null ? value : read(typed);
  const error = entered === null ? t('roomPlan.room.invalid', { least: min, most: max }) : null;
  useAnnouncement(error);

  function save(): void {
    if (entered === null) return;
    setTyped(null);
    if (entered !== value) onChange(entered);
  }
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);

  const stepButton = (by: 1 | -1): ReactElement => (
    <IconButton
      filled
      icon={by > 0 ? 'add' : 'remove'}
      label={t(by > 0 ? 'common.increase' : 'common.decrease', { label })}
      disabled={disabled || (by > 0 ? value >= max : value <= min)}
      onPress={() => {
        setTyped(null);
        onChange(clamp((Math.round((entered ?? value) / step) + by) * step, min, max));
      }}
    />
  );

  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Text style={styles.label}>{label}</Text>
        {stepButton(-1)}
        <View style={styles.box}>
          <Field
            hideLabel
            label={label}
            value={typed ?? numberToType(value, t)}
            inputMode={hasDecimals ? 'decimal' : 'numeric'}
            enterKeyHint="done"
            selectTextOnFocus
            readOnly={disabled}
            style={styles.input}
            onChangeText={(text) => {
              setTyped(text);
              const number = read(text);
              if (isLive && number !== null) onChange(number);
            }}
            onBlur={save}
            onSubmitEditing={save}
          />
        </View>
        {stepButton(1)}
      </Row>
      {error !== null && (
        <Text role="alert" variant="meta" tone="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  box: { width: 76 },
  input: { minHeight: size.touch, paddingHorizontal: space.xs, textAlign: 'center', fontWeight: '600' },
});
