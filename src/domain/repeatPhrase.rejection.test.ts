import { parseRepeatPhrase } from './repeatPhrase';

test.each([
  'Book table at Ruby Tuesday',
  'Ask if every Monday works for the cleaner',
  'Every Friday bin rota needs reprinting',
  'Buy weekly bus pass',
  'Check paint 2 days after done drying',
  'Buy everyday plates',
  'Call plumber on Monday',
  'Return parcel Friday',
  'Wipe every monitor',
  'Wash every sunhat',
  'Put ladder away after done',
  'Clean toilet every',
  'Clear garage this weekend',
  'Call plumber on Tues',
  'Cancel the weekly',
  'Switch the plan to monthly',
  'Move bin day to every Monday',
  'Ask if rent is monthly',
  'Plan our weekends',
  'Book two weekends',
  'Read example.com/daily',
  'Watch “Every Day”',
  'Pay cleaner (she comes every Friday)',
  'Email every constructor',
  'Mop on day',
])('finds no rule in the ordinary title %j', (text) => {
  expect(parseRepeatPhrase(text)).toEqual({ title: text, repeat: null });
});

test.each([
  'Water fern every 0 days',
  'Air the loft 0 weeks after done',
  'Wax table 100 days after done',
  'Feed fish every -2 days',
  'Mow verge every 1.5 weeks',
  'Give antibiotics every 8 hours',
  'Mop every 100 weeks on Mondays',
  'Mop every 1.5 weeks on Mondays',
  'Mop every few weeks on Mondays',
  'Mop every 2 or 3 weeks on Mondays',
  'Mop every thirteen weeks on Mondays',
  'Mop every month on Mondays',
  'Mop every week on the 1st',
  'Mop every month on the 32nd',
  'Mop on the 32nd of every month',
  'Mop on the 1st and 15th of every month',
  'Mop on the 1st, 15th of every month',
  'Mop on the 1st and 15th every month',
  'Mop on the last Friday of every month',
  'Mop at the end of every month',
  'Mop every 9 years',
  'Mop every other weekday',
  'Mop every mon-wed-fri',
  'Mop every Monday and',
  'Mop every Monday every 2 weeks',
  'Mop twenty one days after done',
  'Mop twenty-one days after done',
  'Mop 1.5 weeks after done',
  'Mop 1,5 weeks after done',
  'Mop 1/2 week after done',
  'Mop 2-3 days after done',
  'Mop 2 - 3 days after done',
  'Mop 2 to 3 days after done',
  'Mop -2 days after done',
  'Mop half a day after done',
  'Mop 1 week 2 days after done',
  'Mop twice weekly',
  'Mop 3 times every week',
  'Mop 2x daily',
  'Mop twice a week on Mondays',
  'Mop bi-weekly',
  'Mop semi annually',
  'Mop biweekly on Mondays',
  'Mop daily or weekly',
  'Mop every day except on Sundays',
  'Mop but not on weekends',
  'Mop almost every day',
])('matches no part of the unsupported phrase in %j', (text) => {
  expect(parseRepeatPhrase(text)).toEqual({ title: text, repeat: null });
});

test.each([
  'Every Monday',
  'every 2 weeks ',
  '2 weeks after done',
  'every 3 days after done',
  '- weekly',
  'every 2 weeks on Mondays',
  'on the 1st of every month',
])('keeps the lone phrase %j as the title', (text) => {
  expect(parseRepeatPhrase(text)).toEqual({ title: text.trim(), repeat: null });
});

test.each(['', '  ', '?!'])('finds no rule in the wordless text %j', (text) => {
  expect(parseRepeatPhrase(text)).toEqual({ title: text.trim(), repeat: null });
});
