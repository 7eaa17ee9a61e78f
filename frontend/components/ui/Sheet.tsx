import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '@/hooks/useT';
import { radius, RIBBON, space, themedStyles } from '@/theme';

import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { ModalFrame } from './ModalFrame';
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
  return (
    <View style={[styles.surface, style]}>
      {/* The Close button is the same control for screen readers and keyboards. */}
      <Pressable aria-hidden tabIndex={-1} hitSlop={12} onPress={() => onClose()} style={styles.grip}>
        <LinearGradient colors={RIBBON} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.handle} />
      </Pressable>
      <Row gap="none" style={styles.header}>
        <Stack gap="none" grow>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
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
        <FormScroll style={styles.scroll} contentContainerStyle={styles.body}>
          {children}
        </FormScroll>
      )}
      {footer && <View style={styles.body}>{footer}</View>}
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
  scroll: { flexGrow: 0 },
  body: { gap: 12, padding: space.md, paddingTop: space.sm },
  list: { flex: 1, gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
}));
