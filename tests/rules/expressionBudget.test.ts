import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { addDays } from '../../src/domain/dates/localDate';
import { NOW_MS, TODAY } from '../support/fixtures/factories';
import { createWeekdayRule } from '../support/fixtures/repeatRules';
import { loadRules, readRules } from './environment';
import { createAdd, createEdit, TOMORROW, writeActions, type Action } from './taskWrites';

// Production applies EXPRESSION_LIMIT to a task and its event together, and the emulator to each.
// These tests pad the two rules, so that the emulator denies a write that exceeds its budget.

const EXPRESSION_LIMIT = 1000;
const BUDGETS = { task: 600, event: 150 };
const RULE_PREFIXES = { task: 'allow create, update: if ', event: 'allow create: if ' };

// Every optional field is set, because a null one skips its check.
const ADD = createAdd({
  notes: 'Oat',
  assignee: 'me',
  repeat: createWeekdayRule([0, 1, 2, 3, 4, 5, 6]),
  isAlternating: true,
});
const SECOND_DAY = addDays(TODAY, 2);
const HISTORY: Action[] = [
  ADD,
  { kind: 'complete', occurrenceDate: TODAY },
  { kind: 'skip', occurrenceDate: TOMORROW },
  { kind: 'postpone', occurrenceDate: SECOND_DAY, postponedUntil: addDays(TODAY, 7) },
];
const SUPERSEDE: Action = { kind: 'complete', id: 'earlier', occurrenceDate: TODAY, at: NOW_MS };
const RETRACT: Action = { kind: 'uncomplete', completionId: 'earlier', isRetraction: true };

function loadPaddedRules(budgets: typeof BUDGETS) {
  let rules = readRules();
  for (const name of ['task', 'event'] as const) {
    // Each element of a list literal counts as one expression.
    const padding = JSON.stringify(Array(EXPRESSION_LIMIT - budgets[name]).fill(0));
    rules = rules.replace(RULE_PREFIXES[name], `$&${padding} != null && `);
  }
  return loadRules(rules);
}

test.each<[string, Action[]]>([
  ['an add', [ADD]],
  ['an edit', [...HISTORY, createEdit({ title: 'Buy bread', assignee: 'me' })]],
  ['a superseding completion', [...HISTORY, SUPERSEDE]],
  ['a reinstating uncomplete', [...HISTORY, SUPERSEDE, RETRACT]],
  ['a restore', [...HISTORY, { kind: 'delete' }, { kind: 'restore' }]],
  ['an unskip', [...HISTORY, { kind: 'unskip', occurrenceDate: TOMORROW }]],
])('evaluates %s within the budgets', async (_description, actions) => {
  await loadPaddedRules(BUDGETS);

  await assertSucceeds(writeActions('owner', actions));
});

test.each(['task', 'event'])('detects a %s rule that exceeds its budget', async (name) => {
  await loadPaddedRules({ ...BUDGETS, [name]: 50 });

  await assertFails(writeActions('owner', [ADD]));
});
