import type { FlexWidgetStyle } from 'react-native-android-widget';

import { SIZES } from '../../theme/scales';

export const FILL_PARENT: FlexWidgetStyle = { width: 'match_parent', height: 'match_parent' };

export const CENTERED: FlexWidgetStyle = { alignItems: 'center', justifyContent: 'center' };

export const ROW: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
};

/** Takes the width that the other children of a `ROW` leave. */
export const FILL_ROW: FlexWidgetStyle = { width: 0, flex: 1 };

/** A child of a `ROW` that centers an icon. */
export const TOUCH_TARGET: FlexWidgetStyle = {
  ...CENTERED,
  width: SIZES.touchTarget,
  height: 'match_parent',
};
