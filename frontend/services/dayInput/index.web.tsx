import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayInputProps } from './props';

export function DayInput({ label, day, onChange, boxStyle, textStyle }: DayInputProps): ReactElement {
  const { color, fontSize } = textStyle;
  return (
    <View style={boxStyle}>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={day ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          flex: 1,
          border: 0,
          background: 'none',
          fontFamily: 'system-ui',
          fontSize,
          color: color as string,
        }}
      />
    </View>
  );
}
