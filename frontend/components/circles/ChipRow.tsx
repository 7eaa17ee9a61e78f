import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui';
import { space } from '@/theme';

/** Chips that wrap. Their targets are taller than they look, so the lines need no gap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="none" style={styles.chips}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: space.sm } });
