import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '@/hooks/useT';
import { hideToast, useToast } from '@/stores/toast';
import { radius, size, space, themedStyles } from '@/theme';

import { TONE_ICONS } from './AlertCard';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

const SHORTEST_MS = 2_500;
const MS_PER_CHARACTER = 50;
const MS_TO_ACT = 3_000;

export function Toast(): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { toast, clearance, openModals } = useToast();
  const { top, bottom } = useSafeAreaInsets();
  const place = openModals > 0 ? { top: top + space.sm } : { bottom: bottom + clearance + space.sm };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingTime = SHORTEST_MS + toast.message.length * MS_PER_CHARACTER;
    const timer = setTimeout(hideToast, readingTime + (toast.action ? MS_TO_ACT : 0));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.stage, place]}>
      {toast && (
        <Row style={styles.toast}>
          <Icon name={TONE_ICONS[toast.tone ?? 'action']} tone={toast.tone ?? 'action'} />
          <Text variant="small" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Button
              variant="link"
              compact
              label={toast.action.label}
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            />
          )}
          <IconButton icon="close" tone="quiet" label={t('common.dismiss')} onPress={hideToast} />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.column,
    paddingLeft: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px -6px ${colors.backdrop}`,
  },
  message: { flex: 1, paddingVertical: 12 },
}));
