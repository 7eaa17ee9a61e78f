import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, Platform, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

import { space } from '@/theme';

/** Keeps a field's label above it and its error under it in view too. */
const MARGIN = space.lg;

/**
 * A scroll view that may hold fields. When the keyboard makes it shorter, Android scrolls the focused
 * field back into view, but React Native on iOS does not.
 */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const shown = useRef({ top: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    // Not sooner: iOS limits a scroll to the size that the view has at that moment.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // A field outside this view has no layout in it, so nothing moves.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top - MARGIN, top + height + MARGIN - shown.current.height);
        if (y > shown.current.top) scroll.current?.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scroll}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
    />
  );
}
