import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function AccountScreen(): ReactElement {
  return <TabHeader eyebrow="Eitherway" title="Account" className="px-gutter" />;
}
