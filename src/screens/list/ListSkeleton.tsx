import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';

const TITLE_WIDTH_CLASSES = ['w-40', 'w-52', 'w-32', 'w-44', 'w-36'];

export function ListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your list" className="gap-rowGap pt-3">
      <Skeleton className="mx-1 mb-0.5 h-3 w-16 rounded-full" />
      {TITLE_WIDTH_CLASSES.map((widthClass) => (
        <View
          key={widthClass}
          className="min-h-row flex-row items-center gap-3 rounded-row bg-surface px-3.5"
        >
          <Skeleton className="size-[26px] rounded-full" />
          <Skeleton className={`h-3.5 rounded-full ${widthClass}`} />
        </View>
      ))}
    </View>
  );
}
