import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';
import { useKeyboardRoom } from '@/hooks/useKeyboardRoom';
import { useScreenFocus } from '@/hooks/useScreenFocus';
import { useT } from '@/hooks/useT';
import { useToast } from '@/stores/toast';
import { size, space, themedStyles } from '@/theme';

import { AdBanner } from './AdBanner';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { SaveFailure } from './SaveFailure';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** What Back does, where it is not leaving the screen. Null hides it. */
  onBack?: (() => void) | null;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Pinned at the foot, clear of the keyboard. Toasts float above it. */
  footer?: ReactNode;
  /**
   * `scroll` pads the body and scrolls it. `list` leaves both to a virtualised list. `canvas` also
   * takes the whole width of a wide window, and leaves the footer unpadded.
   */
  layout?: 'scroll' | 'list' | 'canvas';
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, onBack, actions, footer, layout = 'scroll', children } = props;
  const styles = useStyles();
  const t = useT();
  const goBack = useGoBack();
  const { top, left, right } = useSafeAreaInsets();
  const { foot, isCramped } = useKeyboardRoom();
  const isFocused = useScreenFocus();
  const [clearance, setClearance] = useState(0);
  useEffect(() => {
    if (isFocused) useToast.setState({ clearance });
  }, [isFocused, clearance]);

  return (
    <View
      style={[
        styles.ground,
        { paddingTop: top, paddingBottom: foot, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.fill, layout !== 'canvas' && styles.column]}>
        <Row
          gap="none"
          style={[styles.header, onBack === null && styles.headerWithoutBack, isCramped && styles.away]}
        >
          {onBack !== null && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? goBack} />
          )}
          <Stack gap="none" grow>
            <Text role="heading" variant={onBack === null ? 'title' : 'heading'} numberOfLines={1}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="meta" tone="quiet" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {actions}
        </Row>
        <SaveFailure />
        {layout === 'scroll' ? (
          <FormScroll footerHeight={clearance} style={styles.fill} contentContainerStyle={styles.content}>
            {children}
          </FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <View onLayout={({ nativeEvent }) => setClearance(nativeEvent.layout.height)}>
          {footer && <View style={layout !== 'canvas' && styles.footer}>{footer}</View>}
          <AdBanner />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: { minHeight: 56, paddingHorizontal: space.xs },
  headerWithoutBack: { paddingLeft: space.md },
  away: { display: 'none' },
  content: { flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
