import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Skeleton } from '../../components/Skeleton';
import { useListState } from '../../hooks/useApp';
import { selectIsOffline } from '../../store/syncSelectors';

const TITLE_WIDTH_CLASSES = ['w-40', 'w-52', 'w-32', 'w-44', 'w-36'];

/** Stands in for the rows until the list's first load: a skeleton, or offline an explanation. */
export function LoadingList(): ReactElement {
  const isOffline = useListState(selectIsOffline);
  if (isOffline) {
    return (
      <EmptyState
        illustration={<IconTile icon="cloud-off" />}
        title="Your list is on its way."
        message="It loads as soon as you’re online."
        className="pt-16"
      />
    );
  }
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
