import { createSelector } from 'reselect';

import { summarizeWeek } from '../domain/weekSummary';
import { selectDoneEntries } from './doneSelectors';
import type { ListState } from './listState';

export const selectWeekSummary = createSelector(
  [
    selectDoneEntries,
    (state: ListState) => state.today,
    (state: ListState) => state.session.partner !== null,
  ],
  summarizeWeek,
);
