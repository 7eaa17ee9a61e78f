import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { type Tone, typeScale, useTheme } from '@/theme';

export type Ink = Tone | 'text' | 'inverse';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Ink;
  bold?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  bold,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = useTheme()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        centered && styles.centered,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
