import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function SettingsScreen(): ReactElement {
  return <TabHeader eyebrow="Eitherway" title="Settings" className="px-gutter" />;
}
