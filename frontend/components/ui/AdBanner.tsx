import { type ComponentType, type ReactElement, useState } from 'react';

import { useOnline } from '@/hooks/useOnline';

export interface AdProps {
  onFailure: () => void;
}

/** No ad network is connected, so the local ad is empty. */
const LocalAd = (): null => null;

/** The banner at the foot of every screen. It takes no space when offline or when the ad fails to load. */
export function AdBanner({ Ad = LocalAd }: { Ad?: ComponentType<AdProps> }): ReactElement | null {
  const isOnline = useOnline();
  const [hasFailed, setFailed] = useState(false);
  return isOnline && !hasFailed ? <Ad onFailure={() => setFailed(true)} /> : null;
}
