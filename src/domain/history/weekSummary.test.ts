import { TODAY } from '../../../tests/support/fixtures/factories';
import type { ActorRole } from '../members/assignee';
import { describeWeek, formatWeekTotal, summarizeWeek } from './weekSummary';

function createCompletions(count: number, completedBy: ActorRole, completedDate = TODAY) {
  return Array.from({ length: count }, () => ({ completedBy, completedDate }));
}

function summarizeCounts({ me = 0, partner = 0, formerMember = 0 }, hasPartner: boolean) {
  const completions = [
    ...createCompletions(me, 'me'),
    ...createCompletions(partner, 'partner'),
    ...createCompletions(formerMember, 'formerMember'),
  ];
  return summarizeWeek(completions, TODAY, hasPartner);
}

describe('summarizeWeek', () => {
  test.each([
    ['2027-01-06', [0, 0, 0, 0, 0, 0, 0]],
    ['2027-01-07', [1, 0, 0, 0, 0, 0, 0]],
    ['2027-01-12', [0, 0, 0, 0, 0, 1, 0]],
    ['2027-01-13', [0, 0, 0, 0, 0, 0, 1]],
  ])('counts a completion on %s as %j', (date, expectedCounts) => {
    const { days } = summarizeWeek(createCompletions(1, 'me', date), TODAY, true);

    expect(days.map((day) => day.totalCount)).toEqual(expectedCounts);
  });

  test('counts a completion dated tomorrow for today', () => {
    const { days } = summarizeWeek(createCompletions(1, 'partner', '2027-01-14'), TODAY, true);

    expect(days.at(-1)).toMatchObject({ date: TODAY, totalCount: 1 });
  });

  test('sums each actor over the seven days only', () => {
    const completions = [
      ...createCompletions(2, 'me'),
      ...createCompletions(1, 'me', '2027-01-08'),
      ...createCompletions(4, 'partner', '2027-01-08'),
      ...createCompletions(5, 'partner', '2027-01-01'),
    ];

    expect(summarizeWeek(completions, TODAY, true)).toMatchObject({
      totalCount: 7,
      countByActor: { me: 3, partner: 4, formerMember: 0 },
    });
  });

  test.each([
    { me: 9, partner: 0 },
    { me: 0, partner: 9 },
  ])('keeps the order of the members for %j', (counts) => {
    expect(summarizeCounts(counts, true).actors).toEqual(['me', 'partner']);
  });
});

test.each([
  [{ me: 9, partner: 8 }, true, '17 together'],
  [{ me: 600, partner: 600 }, true, '1,200 together'],
  [{ me: 3 }, false, '3 done'],
  [{ me: 3, formerMember: 2 }, false, '5 done'],
  [{}, true, 'A quiet week'],
])('formats the total of %j with hasPartner %s as "%s"', (counts, hasPartner, expectedText) => {
  expect(formatWeekTotal(summarizeCounts(counts, hasPartner))).toBe(expectedText);
});

test.each([
  [{ me: 9, partner: 8 }, 'Sam', '17 tasks done together, 9 by you and 8 by Sam'],
  [{ me: 1 }, null, '1 task done'],
  [{ me: 3, formerMember: 2 }, null, '5 tasks done, 3 by you and 2 by a former member'],
  [
    { me: 1, partner: 2, formerMember: 3 },
    'Sam',
    '6 tasks done together, 1 by you, 2 by Sam and 3 by a former member',
  ],
  [{}, 'Sam', 'a quiet week, with no tasks done'],
])('describes %j with partner %s', (counts, partnerName, expectedText) => {
  const summary = summarizeCounts(counts, partnerName !== null);

  expect(describeWeek(summary, partnerName)).toBe(`Past 7 days: ${expectedText}`);
});
