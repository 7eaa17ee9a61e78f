import type { ReactElement } from 'react';

import { NotFound } from '@/components/shell/NotFound';

export default function UnknownPage(): ReactElement {
  return <NotFound what="page" />;
}
