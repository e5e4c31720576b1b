import fc from 'fast-check';

import {
  createAfterDoneRule,
  createCalendarRule,
  createMonthDayRule,
  createWeekdayRule,
  repeatRuleArbitrary,
} from '../../../tests/support/fixtures/repeatRules';
import { parseRepeatPhrase } from '../repeatPhrase';
import { describeRepeatRule, formatRepeatRule } from './repeatLabel';

describe('formatRepeatRule', () => {
  test.each([
    ['Every day', createCalendarRule(1, 'day')],
    ['Every 2 weeks', createCalendarRule(2, 'week')],
    ['Every month', createCalendarRule(1, 'month')],
    ['Every 18 months', createCalendarRule(18, 'month')],
    ['Every year', createCalendarRule(12, 'month')],
    ['Every 2 years', createCalendarRule(24, 'month')],
    ['Every Wed, Sun', createWeekdayRule([0, 3])],
    ['Every other Tue', createWeekdayRule([2], 2)],
    ['Every 3 weeks on Tue, Thu', createWeekdayRule([2, 4], 3)],
    ['Every weekday', createWeekdayRule([1, 2, 3, 4, 5])],
    ['Every 2 weeks on weekdays', createWeekdayRule([1, 2, 3, 4, 5], 2)],
    ['Every weekend', createWeekdayRule([0, 6])],
    ['Every other weekend', createWeekdayRule([0, 6], 2)],
    ['Every day', createWeekdayRule([0, 1, 2, 3, 4, 5, 6])],
    ['Every month on the 1st', createMonthDayRule(1)],
    ['Every month on the 11th', createMonthDayRule(11)],
    ['Every 2 months on the 23rd', createMonthDayRule(23, 2)],
    ['1 day after done', createAfterDoneRule(1, 'day')],
    ['2 weeks after done', createAfterDoneRule(2, 'week')],
    ['1 year after done', createAfterDoneRule(12, 'month')],
  ])('returns "%s" for %j', (expected, rule) => {
    expect(formatRepeatRule(rule)).toBe(expected);
  });
});

describe('describeRepeatRule', () => {
  test.each([
    ['Every other Tuesday', createWeekdayRule([2], 2)],
    ['Every Wednesday and Sunday', createWeekdayRule([0, 3])],
    ['Every Monday, Wednesday and Friday', createWeekdayRule([1, 3, 5])],
  ])('spells out the weekdays in "%s"', (expected, rule) => {
    expect(describeRepeatRule(rule)).toBe(expected);
  });

  test('returns a phrase that parses back to an equivalent rule', () => {
    const property = fc.property(repeatRuleArbitrary, (rule) => {
      const isEveryDay = rule.interval === 1 && rule.weekdays?.length === 7;
      const repeat = isEveryDay ? createCalendarRule(1, 'day') : rule;

      expect(parseRepeatPhrase(`Mop ${describeRepeatRule(rule)}`)).toEqual({
        title: 'Mop',
        repeat,
      });
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
