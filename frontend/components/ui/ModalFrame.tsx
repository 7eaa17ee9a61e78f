import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDismissKey } from '@/hooks/useDismissKey';
import { takeFocus } from '@/services/modalBehaviour';
import { makeWayForModal } from '@/stores/toast';
import { motion, size, space, themedStyles } from '@/theme';

const RISE = 48;
const DOUBLE_TAP_MS = 400;

interface ModalFrameProps {
  label: string;
  onClose: () => void;
  placement: 'foot' | 'centre';
  /** Takes all the height it may, so that a list does not jump while it is searched. */
  tall?: boolean;
  children: ReactNode;
}

/** What sheets and dialogs share: the backdrop, the entrance, the keyboard and the ways to close. */
export function ModalFrame({ label, onClose, placement, tall, children }: ModalFrameProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const surface = useRef<View>(null);
  const shown = useSharedValue(0);
  useDismissKey(onClose);
  useEffect(makeWayForModal, []);
  useEffect(() => takeFocus(surface.current), []);
  // Reanimated skips the animation where the system asks for reduced motion.
  useEffect(() => shown.set(withTiming(1, { duration: motion.sheet })), [shown]);
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * RISE }] }));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View aria-hidden style={[styles.backdrop, fade]}>
        <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <Animated.View style={[styles.stage, styles[placement], { marginTop: top + space.lg }, rise]}>
        <View
          ref={surface}
          role="dialog"
          aria-modal
          aria-label={label}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[styles.surface, tall && styles.fill]}
        >
          {children}
        </View>
      </Animated.View>
      <DoubleTapShield />
    </KeyboardAvoidingView>
  );
}

/** Takes the second half of a double tap, which would press whatever has just appeared under the finger. */
function DoubleTapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  stage: { flex: 1, width: '100%', alignSelf: 'center', pointerEvents: 'box-none' },
  foot: { justifyContent: 'flex-end', maxWidth: size.column },
  centre: { justifyContent: 'center', maxWidth: 440, padding: space.lg },
  surface: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
}));
