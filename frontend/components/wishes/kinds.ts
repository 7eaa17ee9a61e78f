import type { IconName } from '@/components/ui';
import type { WishRequest } from '@/domain/wishes/requests';

export const WISH_ICONS: Record<WishRequest['kind'] | 'reserved', IconName> = {
  beside: 'heart-outline',
  sameTable: 'people-outline',
  notBeside: 'resize-outline',
  apart: 'git-branch-outline',
  near: 'location-outline',
  far: 'trail-sign-outline',
  reserved: 'ribbon-outline',
};
