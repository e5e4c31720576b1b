import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { AssigneeRole } from '../../../domain/members/assignee';
import type { RowAction } from '../../shared/rowActions';
import { ActionTiles, DoneTile, getTiles, getTilesWidth } from './SwipeTiles';
import { useSwipe, type SwipeOutcome } from './useSwipe';

interface SwipeContainerProps {
  taskId: string;
  assignee: AssigneeRole;
  rowActions: RowAction[];
  /** True for the one row that is being dragged or is open. */
  isActive: boolean;
  onTouchDown: () => void;
  onSwipeStart: () => void;
  onSwipeEnd: (isOpen: boolean) => void;
  children: ReactNode;
}

/** Runs `rowActions` by swiping: right completes, and left reveals a tile for each other action. */
export function SwipeContainer(props: SwipeContainerProps): ReactElement {
  const {
    taskId,
    assignee,
    rowActions,
    isActive,
    onTouchDown,
    onSwipeStart,
    onSwipeEnd,
    children,
  } = props;
  // Most rows are never swiped, so the tiles mount on first use.
  const [hasTiles, setHasTiles] = useState(false);
  const tiles = getTiles(rowActions);

  function startSwipe(): void {
    setHasTiles(true);
    onSwipeStart();
  }

  function endSwipe(outcome: SwipeOutcome): void {
    onSwipeEnd(outcome === 'opened');
    if (outcome === 'completed') rowActions.find((action) => action.name === 'complete')?.run();
  }

  function runTileAction(action: RowAction): void {
    onSwipeEnd(false);
    action.run();
  }

  const { gesture, offset } = useSwipe({
    taskId,
    isActive,
    isEnabled: rowActions.length > 0,
    tilesWidth: getTilesWidth(tiles),
    onTouchDown,
    onStart: startSwipe,
    onEnd: endSwipe,
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {hasTiles && <DoneTile offset={offset} />}
      {hasTiles && (
        <ActionTiles
          tiles={tiles}
          assignee={assignee}
          offset={offset}
          isOpen={isActive}
          onSelect={runTileAction}
        />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
