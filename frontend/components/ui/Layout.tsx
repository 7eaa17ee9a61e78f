import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack gap={gap} {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
