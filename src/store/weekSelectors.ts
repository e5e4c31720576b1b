import { createSelector } from 'reselect';

import { summarizeWeek } from '../domain/history/weekSummary';
import { selectDoneEntries } from './doneSelectors';
import type { ListState } from './listState';
import { selectHasPartner } from './sessionSelectors';

export const selectWeekSummary = createSelector(
  [selectDoneEntries, (state: ListState) => state.today, selectHasPartner],
  summarizeWeek,
);
