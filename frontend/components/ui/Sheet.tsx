import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardRoom } from '@/hooks/useKeyboardRoom';
import { useT } from '@/hooks/useT';
import { useTapGuard } from '@/hooks/useTapGuard';
import { radius, RIBBON, space, themedStyles } from '@/theme';

import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { ModalFrame } from './ModalFrame';
import { OpeningTitle } from './OpeningTitle';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Beside the title. */
  actions?: ReactNode;
  /** Pinned under the body. */
  footer?: ReactNode;
  /** The body is a list that scrolls itself, so it gets all the height and no scroll view. */
  holdsList?: boolean;
}

/** A modal sheet. It is open for as long as it is rendered, from anywhere in a screen. */
export function Sheet(props: SheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay>
      <ModalFrame label={props.title} onClose={props.onClose} placement="foot" tall={props.holdsList}>
        <SheetSurface {...props} style={{ paddingBottom: bottom, flexGrow: props.holdsList ? 1 : 0 }} />
      </ModalFrame>
    </Overlay>
  );
}

/** A sheet with no backdrop, to dock under something that must stay in view. */
export function SheetSurface(props: SheetProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { title, subtitle, onClose, children, actions, footer, holdsList, style } = props;
  const styles = useStyles();
  const t = useT();
  const { isCramped } = useKeyboardRoom();
  const isStray = useTapGuard();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.surface, style]}>
      {/* The Close button is the same control for screen readers and keyboards. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        hitSlop={12}
        onPress={(event) => isStray(event) || onClose()}
        style={[styles.grip, isCramped && styles.away]}
      >
        <LinearGradient colors={RIBBON} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.handle} />
      </Pressable>
      <Row gap="none" style={[styles.header, isCramped && styles.away]}>
        <Stack gap="none" grow>
          <OpeningTitle title={title} lines={2} />
          {Boolean(subtitle) && (
            <Text variant="meta" tone="quiet">
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
        <IconButton icon="close" tone="quiet" label={t('common.close')} onPress={onClose} />
      </Row>
      {holdsList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <FormScroll
          footerHeight={footer ? footerHeight : 0}
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          {children}
        </FormScroll>
      )}
      {footer && (
        <View style={styles.body} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  grip: { alignSelf: 'center', paddingTop: space.sm, paddingHorizontal: space.lg },
  handle: { width: 44, height: 4, borderRadius: radius.pill },
  header: { paddingLeft: space.md, paddingRight: space.xs },
  away: { display: 'none' },
  scroll: { flexGrow: 0 },
  body: { gap: 12, padding: space.md, paddingTop: space.sm },
  list: { flex: 1, gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
}));
