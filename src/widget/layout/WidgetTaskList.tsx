import type { ReactElement } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import { formatCount } from '../../domain/text/pluralize';
import { RADII, SIZES } from '../../theme/scales';
import { TEXT_STYLES } from '../../theme/typography';
import { LIST_URL } from '../widgetActions';
import { getFooterHeight } from '../widgetMetrics';
import type { LayoutProps } from './layoutProps';
import { FILL_PARENT, ROW } from './layoutStyles';
import { WidgetTaskRow } from './WidgetTaskRow';
import { WidgetText } from './WidgetText';

/** The click area is a child, because the library leaves a clickable list item itself unlabeled. */
function OverflowFooter({ model, colors }: LayoutProps): ReactElement {
  const hiddenCount = model.taskCount - model.rows.length;
  return (
    <FlexWidget style={{ ...ROW, height: getFooterHeight(model.size, model.rows.length) }}>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: LIST_URL }}
        accessibilityLabel={`Show ${formatCount(hiddenCount, 'more task')}`}
        style={{
          ...ROW,
          ...FILL_PARENT,
          paddingLeft: SIZES.touchTarget,
          borderRadius: RADII.iconButton,
        }}
      >
        <WidgetText
          text={`${hiddenCount} more`}
          color={colors.textSecondary}
          fontSize={TEXT_STYLES.caption.fontSize * model.size.fontScale}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function WidgetTaskList(props: LayoutProps): ReactElement {
  const { rows, taskCount } = props.model;
  return (
    <ListWidget>
      {rows.map((row, rowIndex) => (
        <WidgetTaskRow key={row.taskId} row={row} rowIndex={rowIndex} {...props} />
      ))}
      {taskCount > rows.length && <OverflowFooter {...props} />}
    </ListWidget>
  );
}
