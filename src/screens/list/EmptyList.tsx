import { useNavigation } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextLink } from '../../components/TextLink';
import { useListState } from '../../hooks/useApp';
import { selectDoneEntries } from '../../store/doneSelectors';
import type { ListState } from '../../store/listState';
import { selectOpenTasks, selectTaskSections } from '../../store/taskSelectors';
import { SPACING } from '../../theme/scales';
import { LoadingList } from '../shared/LoadingList';

const CONTENT = {
  noTasks: { title: 'No tasks yet.', message: 'Add one below.' },
  allDone: { title: 'All done.', message: 'Nothing left for today.' },
  noMatch: { title: 'Nothing for you.', message: 'Everything that’s left is in Theirs.' },
};

/** The header, the add field, the tab bar and this message take about this much of the window. */
const OCCUPIED_HEIGHT_PX = 640;
/** With less free height than this, the mark shrinks so that the link below stays in view. */
const MIN_FREE_HEIGHT_PX = 80;
const COMPACT_MARK_WIDTH_PX = 54;

interface EmptyListProps {
  isFiltered: boolean;
  onClearFilter: () => void;
  ref: Ref<View>;
}

function getEmptyReason(state: ListState, isFiltered: boolean): keyof typeof CONTENT | 'loading' {
  if (state.isLoadingList) return 'loading';
  if (isFiltered && selectTaskSections(state).partner.length > 0) return 'noMatch';
  const isInUse = selectOpenTasks(state).length > 0 || selectDoneEntries(state).length > 0;
  return isInUse ? 'allDone' : 'noTasks';
}

function selectIsFirstRun({ tasks, session }: ListState): boolean {
  return tasks.size === 0 && session.partner === null && session.account === null;
}

export function EmptyList({ isFiltered, onClearFilter, ref }: EmptyListProps): ReactElement {
  const navigation = useNavigation();
  const reason = useListState((state) => getEmptyReason(state, isFiltered));
  const isFirstRun = useListState(selectIsFirstRun);
  const freeHeight = Math.max(0, useWindowDimensions().height - OCCUPIED_HEIGHT_PX);
  if (reason === 'loading') return <LoadingList />;

  const { title, message } = CONTENT[reason];
  const markWidth = freeHeight < MIN_FREE_HEIGHT_PX ? COMPACT_MARK_WIDTH_PX : undefined;
  return (
    <View
      className="items-center"
      style={{ paddingTop: Math.max(freeHeight / 2, SPACING.rowGap), gap: freeHeight / 4 }}
    >
      <View ref={ref} accessible aria-label={`${title} ${message}`} className="self-stretch pb-2">
        <EmptyState
          illustration={<BrandMark width={markWidth} />}
          title={title}
          message={message}
        />
      </View>
      {reason === 'noMatch' && (
        <Button label="Show everything" variant="tonal" size="compact" onPress={onClearFilter} />
      )}
      {isFirstRun && (
        <TextLink
          prefix="New phone?"
          label="Sign in"
          onPress={() => navigation.navigate('Account', { intent: 'signIn' })}
        />
      )}
    </View>
  );
}
