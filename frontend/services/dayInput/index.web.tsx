import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';

import type { DayInputProps } from './props';

export function DayInput({
  label,
  day,
  onChange,
  onInvalid,
  boxStyle,
  textStyle,
}: DayInputProps): ReactElement {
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
  // The browser gives such a date as no date, and reports no change while it is typed.
  const check = ({ currentTarget }: SyntheticEvent<HTMLInputElement>): void =>
    onInvalid?.(currentTarget.validity.badInput);
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={day ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
      onInput={check}
      onKeyUp={check}
      onBlur={check}
      style={style as CSSProperties}
    />
  );
}
