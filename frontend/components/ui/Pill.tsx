import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status in words. It is not a control. */
export function Pill({ label, tone = 'action', icon }: PillProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useTheme().tint[tone] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="meta" tone={tone} bold numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.pill },
});
