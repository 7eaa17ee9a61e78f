import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Omit<ButtonProps, 'variant'>;
  /** Lesser ways on, under the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.frame}>
      <View style={styles.icon}>
        <Icon name={icon} size={48} tone="quiet" />
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="small" tone="quiet" centered style={styles.message}>
          {message}
        </Text>
      )}
      <Stack gap="sm" style={styles.actions}>
        {action && <Button {...action} variant="action" />}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  icon: { opacity: 0.6 },
  message: { maxWidth: 320 },
  actions: { marginTop: space.sm, maxWidth: '100%' },
});
