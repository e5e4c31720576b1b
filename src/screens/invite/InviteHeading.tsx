import type { ReactElement } from 'react';

import { BrandMark } from '../../components/BrandMark';
import { EmptyState } from '../../components/EmptyState';

interface InviteHeadingProps {
  title: string;
  message: string;
}

export function InviteHeading(props: InviteHeadingProps): ReactElement {
  return <EmptyState illustration={<BrandMark width={96} />} className="mb-section" {...props} />;
}
