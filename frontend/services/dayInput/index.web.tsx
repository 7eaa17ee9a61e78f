import type { CSSProperties, ReactElement } from 'react';

import type { DayInputProps } from './props';

export function DayInput({ label, day, onChange, boxStyle, textStyle }: DayInputProps): ReactElement {
  const { paddingHorizontal, ...box } = boxStyle;
  const { color, fontSize } = textStyle;
  const style = {
    ...box,
    color,
    fontSize,
    paddingInline: paddingHorizontal,
    borderStyle: 'solid',
    fontFamily: 'sans-serif',
  };
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={day ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
      style={style as CSSProperties}
    />
  );
}
