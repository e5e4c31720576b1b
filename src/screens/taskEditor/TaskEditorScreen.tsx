import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function TaskEditorScreen(): ReactElement {
  return <TabHeader eyebrow="Eitherway" title="TaskEditor" className="px-gutter" />;
}
