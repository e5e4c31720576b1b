import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function RecurringScreen(): ReactElement {
  return <TabHeader eyebrow="Eitherway" title="Recurring" className="px-gutter" />;
}
