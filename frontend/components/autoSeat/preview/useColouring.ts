import { useMemo } from 'react';

import { type Colouring, colouringBy } from '@/domain/floorPlan/colouring';
import type { Preview } from '@/domain/seating/preview/preview';
import { useT } from '@/hooks/useT';

/** Guests by circle. Seats play no part in it, so most choices leave it as it is. */
export function useColouring({ request: { doc } }: Preview): Colouring {
  const t = useT();
  return useMemo(() => colouringBy(doc, 'circle', t), [doc, t]);
}
