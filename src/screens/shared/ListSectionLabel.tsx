import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel, type SectionLabelProps } from '../../components/SectionLabel';

/** A `SectionLabel` between rows. The negative margin cancels the gap below the preceding row. */
export function ListSectionLabel(props: SectionLabelProps): ReactElement {
  return (
    <View className="-mt-rowGap">
      <SectionLabel {...props} />
    </View>
  );
}
