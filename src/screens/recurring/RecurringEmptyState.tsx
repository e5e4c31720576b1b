import { useNavigation } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/useTheme';

const TITLE = 'Nothing repeats yet';
const MESSAGE = 'End a task with when it should come back. Tap an example to try it.';

function ExampleRow({ title, phrase }: { title: string; phrase: string }): ReactElement {
  const navigation = useNavigation();
  const { shadows } = useTheme();
  const draft = `${title} ${phrase}`;
  return (
    <Touchable
      accessibilityLabel={draft}
      accessibilityHint="Fills the add field on the List"
      onPress={() => navigation.navigate('Tabs', { screen: 'List', params: { draft } })}
      className="min-h-row flex-row items-center gap-2 rounded-row bg-surface py-2 pl-[18px] pr-card"
      style={shadows.row}
    >
      <Text className="flex-1">
        {title}{' '}
        <Text variant="row" color="accent">
          {phrase}
        </Text>
      </Text>
      <Icon name="add" color="accent" />
    </Touchable>
  );
}

/** Teaches the repeat phrases. `ref` is the element that takes the screen reader's focus. */
export function RecurringEmptyState({ ref }: { ref: Ref<View> }): ReactElement {
  return (
    <View className="pt-14">
      <View ref={ref} accessible aria-label={`${TITLE}. ${MESSAGE}`} className="pb-2">
        <EmptyState illustration={<IconTile icon="repeat" />} title={TITLE} message={MESSAGE} />
      </View>
      <SectionLabel label="By the calendar" />
      <View className="gap-rowGap">
        <ExampleRow title="Water plants" phrase="every Sunday" />
        <ExampleRow title="Pay the rent" phrase="every month" />
      </View>
      <SectionLabel label="From the day it’s done" />
      <ExampleRow title="Change sheets" phrase="2 weeks after done" />
    </View>
  );
}
