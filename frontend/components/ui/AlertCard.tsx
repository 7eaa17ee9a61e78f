import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, space, type Tone, useTheme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  action: 'information-circle',
  accent: 'sparkles',
  quiet: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface AlertCardProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: readonly Omit<ButtonProps, 'variant' | 'compact'>[];
  /** It tells what has just happened, so a screen reader says it at once. */
  announced?: boolean;
  children?: ReactNode;
}

export function AlertCard(props: AlertCardProps): ReactElement {
  const {
    title,
    message,
    tone = 'action',
    icon = TONE_ICONS[tone],
    actions = [],
    announced,
    children,
  } = props;
  const edge = { borderLeftColor: useTheme()[tone] };
  useAnnouncement(announced ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Card
      role={announced ? 'alert' : undefined}
      style={[styles.card, edge, actions.length > 0 && styles.withActions]}
    >
      <Icon name={icon} tone={tone} />
      <Stack gap="xs" grow>
        <Text bold tone={tone}>
          {title}
        </Text>
        {Boolean(message) && <Text variant="small">{message}</Text>}
        {children}
        {actions.length > 0 && (
          <Row wrap gap="none" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} variant="link" compact />
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radius.md, borderLeftWidth: 3 },
  withActions: { paddingBottom: space.xs },
  actions: { columnGap: space.lg },
});
