import type { TextStyle, ViewStyle } from 'react-native';

export interface DayInputProps {
  label: string;
  /** A calendar day such as 2027-06-12. */
  day: string | null;
  onChange: (day: string | null) => void;
  /** Whether what is typed is part of a day, or one that does not exist. A phone's calendar has no such state. */
  onInvalid?: (isInvalid: boolean) => void;
  /** The day in words, or an invitation to choose one. */
  text: string;
  language: string;
  mode: 'light' | 'dark';
  boxStyle: ViewStyle;
  textStyle: TextStyle;
}
