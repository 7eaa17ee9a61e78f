import { AccessibilityInfo, type View } from 'react-native';

/** Says `message` after what is being said. On phones the roles `alert` and `status` say nothing by themselves. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Moves the screen reader to `heading`, which reads it out. Only a native modal would do that by itself. */
export function readFrom(heading: View): void {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}
