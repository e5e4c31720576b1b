import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function ListScreen(): ReactElement {
  return <TabHeader eyebrow="Eitherway" title="List" className="px-gutter" />;
}
