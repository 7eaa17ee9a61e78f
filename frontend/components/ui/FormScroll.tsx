import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollViewProps, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useScreenFocus } from '@/hooks/useScreenFocus';
import { useKeyboard } from '@/stores/keyboard';
import { space } from '@/theme';

interface FormScrollProps extends ScrollViewProps {
  /** The height of what is pinned between this view and the keyboard. */
  footerHeight: number;
}

/** A scroll view that keeps the caret, and the field's error under it, clear of the keyboard. */
export function FormScroll({ footerHeight, ...props }: FormScrollProps): ReactElement {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const isFocused = useScreenFocus();
  // The library would scroll by where the field was before its sheet rose, so it waits until all is still.
  const isStill = useKeyboard((state) => isFocused && state.hasSettled);
  useEffect(() => {
    if (isStill) scroll.current?.assureFocusedInputVisible();
  }, [isStill]);

  return (
    <KeyboardAwareScrollView
      {...props}
      ref={scroll}
      enabled={isStill}
      bottomOffset={footerHeight + space.xl + space.sm}
      // Its other mode wraps the view in one that grows, which would make every sheet as tall as the screen.
      mode="layout"
      // The screen or sheet has made room for the keyboard, so the library must add none.
      extraKeyboardSpace={-useWindowDimensions().height}
      keyboardShouldPersistTaps="handled"
    />
  );
}
