import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { RADII } from '../../theme/scales';
import { FIXED_LAYOUT_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { ADD_FIELD_URL } from '../widgetActions';
import { HEADER_HEIGHT } from '../widgetMetrics';
import { BrandGraphic, PlusGraphic } from './graphics';
import { isNarrow, toHexColor, type LayoutProps } from './layoutProps';
import { CENTERED, FILL_ROW, ROW, TOUCH_TARGET } from './layoutStyles';
import { WidgetText } from './WidgetText';

/** The only click area outside the list: the library's click areas there can cancel each other. */
function AddButton({ colors }: Pick<LayoutProps, 'colors'>): ReactElement {
  const backgroundColor = toHexColor(colors.accentContainer);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: ADD_FIELD_URL }}
      accessibilityLabel="Add a task"
      style={{ ...TOUCH_TARGET, borderRadius: RADII.button }}
    >
      <FlexWidget style={{ ...CENTERED, width: 36, height: 36, borderRadius: 12, backgroundColor }}>
        <PlusGraphic colors={colors} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function WidgetHeader({ model, colors }: LayoutProps): ReactElement {
  const fontScale = Math.min(model.size.fontScale, FIXED_LAYOUT_FONT_SCALE);
  const hasBrandMark = !isNarrow(model);
  return (
    <FlexWidget style={{ ...ROW, height: HEADER_HEIGHT, paddingLeft: hasBrandMark ? 0 : 11 }}>
      {hasBrandMark && (
        <FlexWidget style={TOUCH_TARGET}>
          <BrandGraphic colors={colors} width={30} />
        </FlexWidget>
      )}
      <FlexWidget style={FILL_ROW}>
        {/* In a row that wraps its content, the weighted child shrinks, so the count stays visible. */}
        <FlexWidget style={{ ...ROW, width: 'wrap_content' }}>
          <FlexWidget style={{ flex: 1 }}>
            <WidgetText
              text={model.heading}
              weight="bold"
              color={colors.textPrimary}
              fontSize={TEXT_STYLES.row.fontSize * fontScale}
            />
          </FlexWidget>
          {model.taskCount > 0 && (
            <WidgetText
              text={String(model.taskCount)}
              color={colors.textSecondary}
              fontSize={TEXT_STYLES.secondary.fontSize * fontScale}
              style={{ marginLeft: 8, marginTop: 1 }}
            />
          )}
        </FlexWidget>
      </FlexWidget>
      <AddButton colors={colors} />
    </FlexWidget>
  );
}
