import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function InviteScreen(): ReactElement {
  return <TabHeader eyebrow="Eitherway" title="Invite" className="px-gutter" />;
}
