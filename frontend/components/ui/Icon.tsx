import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';

import type { Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** Decoration: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme()[tone]} />;
}
