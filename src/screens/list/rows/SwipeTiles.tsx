import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { AssigneeRole } from '../../../domain/members/assignee';
import type { ColorName } from '../../../theme/createTheme';
import { FIXED_LAYOUT_FONT_SCALE } from '../../../theme/typography';
import type { RowAction } from '../../shared/rowActions';

const TILE_WIDTH_PX = 60;
const TILE_GAP_PX = 6;

interface TileAppearance {
  label: string;
  icon: IconName;
  backgroundClass: string;
  color: ColorName;
}

const TILE_APPEARANCES: Partial<Record<RowAction['name'], TileAppearance>> = {
  me: { label: 'Me', icon: 'person', backgroundClass: 'bg-me', color: 'onMemberColor' },
  partner: { label: 'Them', icon: 'person', backgroundClass: 'bg-partner', color: 'onMemberColor' },
  either: { label: 'Either', icon: 'people', backgroundClass: 'bg-accent', color: 'onAccent' },
  delete: {
    label: 'Delete',
    icon: 'delete-outline',
    backgroundClass: 'bg-dangerContainer',
    color: 'danger',
  },
};

export interface Tile extends TileAppearance {
  action: RowAction;
}

/** Returns the entries of `rowActions` that a left swipe reveals. */
export function getTiles(rowActions: RowAction[]): Tile[] {
  return rowActions.flatMap((action) => {
    const appearance = TILE_APPEARANCES[action.name];
    return appearance ? [{ ...appearance, action }] : [];
  });
}

export function getTilesWidth(tiles: Tile[]): number {
  return tiles.length * (TILE_WIDTH_PX + TILE_GAP_PX);
}

/** The tile that grows behind a row as it is swiped right. */
export function DoneTile({ offset }: { offset: SharedValue<number> }): ReactElement {
  const widthStyle = useAnimatedStyle(() => ({ width: Math.max(0, offset.get() - TILE_GAP_PX) }));
  return (
    <Animated.View aria-hidden style={[styles.leftEdge, widthStyle]}>
      <View className="flex-1 items-center justify-center overflow-hidden rounded-button bg-success">
        <View className="w-24 flex-row items-center justify-center gap-1.5">
          <Icon name="check" color="onStatus" />
          <Text
            variant="secondary"
            weight="bold"
            color="onStatus"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            Done
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

interface ActionTilesProps {
  tiles: Tile[];
  assignee: AssigneeRole;
  offset: SharedValue<number>;
  isOpen: boolean;
  onSelect: (action: RowAction) => void;
}

/** The tiles that follow a row in as it is swiped left. A ring marks the current assignee. */
export function ActionTiles({
  tiles,
  assignee,
  offset,
  isOpen,
  onSelect,
}: ActionTilesProps): ReactElement {
  const tilesWidth = getTilesWidth(tiles);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, -offset.get() / TILE_WIDTH_PX)),
    transform: [{ translateX: tilesWidth + offset.get() }],
  }));
  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[styles.rightEdge, !isOpen && styles.inert, slideStyle]}
    >
      {tiles.map(({ action, label, icon, backgroundClass, color }) => (
        <Touchable
          key={action.name}
          accessibilityLabel={action.label}
          aria-selected={action.name === assignee}
          onPress={() => onSelect(action)}
          className={`items-center justify-center rounded-button ${backgroundClass}`}
          style={styles.tile}
        >
          {action.name === assignee && (
            <View className="absolute inset-[3px] rounded-[15px] border-2 border-background" />
          )}
          <Icon name={icon} color={color} />
          <Text
            variant="label"
            weight="bold"
            color={color}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  leftEdge: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  rightEdge: { position: 'absolute', top: 0, bottom: 0, right: 0, flexDirection: 'row' },
  inert: { pointerEvents: 'none' },
  tile: { width: TILE_WIDTH_PX, marginLeft: TILE_GAP_PX },
});
