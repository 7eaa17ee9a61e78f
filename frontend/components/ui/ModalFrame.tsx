import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDismissKey } from '@/hooks/useDismissKey';
import { useKeyboardRoom } from '@/hooks/useKeyboardRoom';
import { useTapGuard } from '@/hooks/useTapGuard';
import { takeFocus } from '@/services/modalBehaviour';
import { holdPageOnceTyped } from '@/services/pageHold';
import { makeWayForModal } from '@/stores/toast';
import { motion, size, space, themedStyles } from '@/theme';

// Keyframes end in the plain style. A value that an animation left behind could be forgotten in Expo Go.
const FADE: CSSAnimationKeyframes = { from: { opacity: 0 } };
const RISE: CSSAnimationKeyframes = { from: { transform: [{ translateY: 48 }] } };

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
  const { top, bottom } = useSafeAreaInsets();
  const { foot, isCramped } = useKeyboardRoom();
  const surface = useRef<View>(null);
  const isStray = useTapGuard();
  useDismissKey(onClose);
  useEffect(makeWayForModal, []);
  useEffect(() => takeFocus(surface.current), []);
  useEffect(() => holdPageOnceTyped(surface.current), []);
  const duration = useReducedMotion() ? 0 : motion.sheet;

  return (
    <View style={styles.fill}>
      <Animated.View
        aria-hidden
        style={[styles.backdrop, { animationName: FADE, animationDuration: duration }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => isStray(event) || onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.stage,
          styles[placement],
          { animationName: RISE, animationDuration: duration },
          // A sheet's own padding for the home bar goes behind the keyboard.
          { marginTop: top + (isCramped ? 0 : space.lg), marginBottom: foot - bottom },
          { transitionProperty: 'marginBottom', transitionDuration: duration },
        ]}
      >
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  stage: { flex: 1, width: '100%', alignSelf: 'center', pointerEvents: 'box-none' },
  foot: { justifyContent: 'flex-end', maxWidth: size.column },
  centre: { justifyContent: 'center', maxWidth: 440, padding: space.lg },
  surface: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
}));
