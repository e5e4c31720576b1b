import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { EITHER } from '../../domain/members/assignee';
import { describeAssignee, getInitial } from '../../domain/members/memberLabel';
import { RADII } from '../../theme/scales';
import { TEXT_STYLES } from '../../theme/typography';
import { COMPLETE_ACTION, getTaskUrl, type CompletionTap } from '../widgetActions';
import type { WidgetRow } from '../widgetContent';
import { getRowHeight } from '../widgetMetrics';
import { EitherGraphic } from './graphics';
import { isNarrow, toHexColor, type LayoutProps } from './layoutProps';
import { CENTERED, FILL_ROW, ROW, TOUCH_TARGET } from './layoutStyles';
import { WidgetText } from './WidgetText';

const AVATAR_STYLE = { ...CENTERED, width: 18, height: 18, borderRadius: 9 };
const CIRCLE_STYLE = { width: 26, height: 26, borderRadius: 13, borderWidth: 2 };

interface RowProps extends LayoutProps {
  row: WidgetRow;
}

/** The widget has no section headings, so an initial keeps color from being the only cue. */
function AssigneeAvatar({ model, colors, row: { assignee } }: RowProps): ReactElement {
  if (assignee === EITHER) return <EitherGraphic colors={colors} width={AVATAR_STYLE.width} />;
  return (
    <FlexWidget style={{ ...AVATAR_STYLE, backgroundColor: toHexColor(colors[assignee]) }}>
      <WidgetText
        text={getInitial(model.names[assignee] ?? '')}
        weight="bold"
        color={colors.onMemberColor}
        fontSize={11}
      />
    </FlexWidget>
  );
}

export function WidgetTaskRow({
  rowIndex,
  ...props
}: RowProps & { rowIndex: number }): ReactElement {
  const { model, colors } = props;
  const { taskId, title, assignee, occurrenceDate } = props.row;
  const { fontSize } = isNarrow(model) ? TEXT_STYLES.secondary : TEXT_STYLES.body;
  // Two lines fit the row only up to the default text size.
  const maxLines = isNarrow(model) && model.size.fontScale <= 1 ? 2 : 1;
  return (
    <FlexWidget style={{ ...ROW, height: getRowHeight(model.size) }}>
      <FlexWidget
        clickAction={COMPLETE_ACTION}
        clickActionData={{ taskId, occurrenceDate, rowIndex } satisfies CompletionTap}
        accessibilityLabel={`Complete ${title}`}
        style={{ ...TOUCH_TARGET, borderRadius: RADII.card }}
      >
        <FlexWidget style={{ ...CIRCLE_STYLE, borderColor: toHexColor(colors.outline) }} />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: getTaskUrl(taskId) }}
        accessibilityLabel={`${title}, assigned to ${describeAssignee(assignee, model.names.partner)}`}
        style={{ ...ROW, ...FILL_ROW, height: 'match_parent', borderRadius: RADII.iconButton }}
      >
        <FlexWidget style={FILL_ROW}>
          <WidgetText
            text={title}
            color={colors.textPrimary}
            fontSize={fontSize * model.size.fontScale}
            maxLines={maxLines}
          />
        </FlexWidget>
        <FlexWidget style={isNarrow(model) ? { paddingLeft: 4, paddingRight: 6 } : TOUCH_TARGET}>
          <AssigneeAvatar {...props} />
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}
