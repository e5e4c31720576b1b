import { createSelector } from 'reselect';

import type { LocalDate } from '../../domain/dates/time';
import { selectDoneEntries, type DoneEntry } from '../../store/doneSelectors';

export type DoneItem = { type: 'heading'; date: LocalDate } | { type: 'entry'; entry: DoneEntry };

/** Selects the items of Done in order. A heading's key is its date; an entry's is its completion id. */
export const selectDoneItems = createSelector(
  [selectDoneEntries],
  (entries): ReadonlyMap<string, DoneItem> => {
    const itemsByKey = new Map<string, DoneItem>();
    for (const entry of entries) {
      const date = entry.completedDate;
      if (!itemsByKey.has(date)) itemsByKey.set(date, { type: 'heading', date });
      itemsByKey.set(entry.completionId, { type: 'entry', entry });
    }
    return itemsByKey;
  },
);
