import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function DoneScreen(): ReactElement {
  return <TabHeader eyebrow="Eitherway" title="Done" className="px-gutter" />;
}
