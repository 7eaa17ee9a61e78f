import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardRoom } from '@/hooks/useKeyboardRoom';
import { useT } from '@/hooks/useT';
import { announce } from '@/services/screenReader';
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
/** About three lines beside the buttons on a small phone. */
const MOST_BESIDE_BUTTONS = 70;

export function Toast(): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { toast, clearance, openModals } = useToast();
  const { top } = useSafeAreaInsets();
  const { foot, isCramped } = useKeyboardRoom();
  const place =
    openModals > 0 || isCramped ? { top: top + space.sm } : { bottom: foot + clearance + space.sm };
  const letterWidth = t.language === 'zh-Hans' ? 2 : 1;
  const isLong = toast?.action !== undefined && toast.message.length * letterWidth > MOST_BESIDE_BUTTONS;

  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const readingTime = SHORTEST_MS + toast.message.length * MS_PER_CHARACTER;
    const timer = setTimeout(hideToast, readingTime + (toast.action ? MS_TO_ACT : 0));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.stage, place]}>
      {toast && (
        <Row wrap={isLong} style={styles.toast}>
          <Icon name={TONE_ICONS[toast.tone ?? 'action']} tone={toast.tone ?? 'action'} />
          <Text variant="small" style={[styles.message, isLong && styles.above]}>
            {toast.message}
          </Text>
          <Row style={isLong && styles.under}>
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
    rowGap: 0,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px -6px ${colors.backdrop}`,
  },
  message: { flex: 1, paddingVertical: 12 },
  above: { paddingRight: 12, paddingBottom: 0 },
  under: { width: '100%', justifyContent: 'flex-end' },
}));
