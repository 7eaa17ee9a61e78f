import { useWindowDimensions } from 'react-native';

import { useKeyboardRoom } from '@/hooks/useKeyboardRoom';

const SHARE = { usual: 0.41, enlarged: 0.66 };
/** The header, and a strip of the plan that still shows what is being edited. */
const KEPT_CLEAR = 56 + 80;

/** The most that a docked sheet may take. At its usual height the plan keeps over half of the screen. */
export function useDockHeight(isEnlarged: boolean): number {
  const { height } = useWindowDimensions();
  const { room, isCramped } = useKeyboardRoom();
  const share = isEnlarged ? SHARE.enlarged : SHARE.usual;
  return Math.round(isCramped ? room : Math.min(height * share, room - KEPT_CLEAR));
}
