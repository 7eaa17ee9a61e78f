import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';

import { localDay, localNoon, today } from '@/domain/event/calendar';

import type { DayInputProps } from './props';

/** The system's own calendar: a dialog on Android, and inline under the field on iOS. */
export function DayInput({
  label,
  day,
  onChange,
  text,
  language,
  mode,
  boxStyle,
  textStyle,
}: DayInputProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const picker = {
    mode: 'date' as const,
    value: localNoon(day ?? today()),
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date)),
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports no change when the day that it already shows is tapped.
    if (!isOpen && day === null) onChange(today());
    setOpen(!isOpen);
  };
  return (
    <>
      <Pressable role="button" aria-label={`${label}, ${text}`} onPress={open} style={[boxStyle, styles.box]}>
        <Text style={textStyle}>{text}</Text>
      </Pressable>
      {isOpen && day !== null && (
        <DateTimePicker {...picker} display="inline" locale={language} themeVariant={mode} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ box: { justifyContent: 'center' } });
