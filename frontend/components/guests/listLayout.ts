import { space } from '@/theme';

/** How the long lists of these screens are padded and virtualised. */
export const LIST_LAYOUT = {
  keyboardShouldPersistTaps: 'handled',
  initialNumToRender: 14,
  windowSize: 5,
  contentContainerStyle: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.md },
} as const;
