import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import { SlidingCell, SlidingContext } from './SlidingCell';
import type { DisplayedItems, ListRef } from './useDisplayedItems';

interface SlidingListProps extends Omit<FlashListProps<string>, 'data'> {
  items: DisplayedItems;
  ref: ListRef;
}

/** A FlashList of item keys whose rows slide to new positions, and stay still under a finger. */
export function SlidingList({ items, ...listProps }: SlidingListProps): ReactElement {
  const { keys, isSliding, holdRows, releaseRows } = items;
  const sliding = useMemo(() => ({ keys, isSliding }), [keys, isSliding]);
  return (
    <SlidingContext value={sliding}>
      <FlashList
        {...listProps}
        data={keys}
        keyExtractor={String}
        CellRendererComponent={SlidingCell}
        showsVerticalScrollIndicator={false}
        onTouchStart={holdRows}
        onTouchEnd={releaseRows}
        // A scroll cancels the touch, and reports its own end.
        onScrollEndDrag={releaseRows}
      />
    </SlidingContext>
  );
}
