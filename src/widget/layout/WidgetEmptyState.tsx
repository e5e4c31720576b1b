import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { RADII, SPACING } from '../../theme/scales';
import { FIXED_LAYOUT_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { EMPTY_MESSAGES, type EmptyReason } from '../widgetContent';
import { getBodyHeight } from '../widgetMetrics';
import { AllDoneGraphic, BrandGraphic } from './graphics';
import type { LayoutProps } from './layoutProps';
import { CENTERED, FILL_PARENT } from './layoutStyles';
import { WidgetText } from './WidgetText';

/** In a shorter body, in dp, the message has no graphic. */
const MIN_ILLUSTRATED_BODY_HEIGHT = 84;

interface MessageProps extends LayoutProps {
  text: string;
  isTitle?: boolean;
}

function Message({ model, colors, text, isTitle = false }: MessageProps): ReactElement {
  const { fontSize } = isTitle ? TEXT_STYLES.barTitle : TEXT_STYLES.secondary;
  return (
    <WidgetText
      text={text}
      weight={isTitle ? 'bold' : 'regular'}
      color={isTitle ? colors.textPrimary : colors.textSecondary}
      fontSize={fontSize * Math.min(model.size.fontScale, FIXED_LAYOUT_FONT_SCALE)}
      maxLines={2}
      style={{ textAlign: 'center', marginTop: 2 }}
    />
  );
}

function shouldShowGraphic({ model }: LayoutProps): boolean {
  return getBodyHeight(model.size) >= MIN_ILLUSTRATED_BODY_HEIGHT;
}

/** Replaces the whole widget until the app has created a list. */
export function WidgetWelcome(props: LayoutProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel="Open Eitherway to start your list"
      style={{
        ...FILL_PARENT,
        ...CENTERED,
        paddingHorizontal: SPACING.rowGap,
        borderRadius: RADII.card,
      }}
    >
      {shouldShowGraphic(props) && (
        <FlexWidget style={{ marginBottom: 6 }}>
          <BrandGraphic colors={props.colors} width={66} />
        </FlexWidget>
      )}
      <Message {...props} text="Eitherway" isTitle />
      <Message {...props} text="Tap to start your list" />
    </FlexWidget>
  );
}

export function WidgetEmptyState({
  reason,
  ...props
}: LayoutProps & { reason: EmptyReason }): ReactElement {
  const isAllDone = reason === 'allDone';
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...CENTERED, paddingBottom: SPACING.card }}>
      {isAllDone && shouldShowGraphic(props) && <AllDoneGraphic colors={props.colors} />}
      <Message {...props} text={EMPTY_MESSAGES[reason]} isTitle={isAllDone} />
    </FlexWidget>
  );
}
