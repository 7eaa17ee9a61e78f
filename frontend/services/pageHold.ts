import type { View } from 'react-native';

// A phone's ways back all pass through the navigator, which asks for itself.

/** Has the browser's Back call `goBack` instead, and makes the browser ask before it drops the page. */
export function holdPage(_goBack: () => void): () => void {
  return () => {};
}

/** Makes the browser ask before it drops the page, once something is typed in `surface`. */
export function holdPageOnceTyped(_surface: View | null): () => void {
  return () => {};
}
