import {
  isQuantifier,
  parseCardinal,
  parseOrdinal,
  parsePeriodNoun,
  parseWeekday,
  parseWeekdaySet,
} from './repeatVocabulary';

/** The position between a candidate title and a grammatical repeat phrase. */
interface Boundary {
  /** The lowercase tokens of the title. */
  titleWords: string[];
  /** The whitespace and punctuation between the title and the phrase. */
  separator: string;
  firstPhraseWord: string;
}

function createWordSet(...lines: string[]): Set<string> {
  return new Set(lines.join(' ').split(' '));
}

/** Words that change the meaning of any phrase after them: "not on Sundays", "twice weekly". */
const PHRASE_MODIFIERS = createWordSet(
  'not never except excluding unless but and & or nor than of to from until',
  'almost nearly least twice thrice bi semi biweekly bimonthly',
);

/** Words that make a following adverb or duration part of the title: "Cancel the weekly". */
const COMPLEMENT_HEADS = createWordSet(
  'the my our your their these those some most both all next other alternate every',
  'for about with by before after within is are be',
);

/** Words that combine with a following number: "twenty one days", "half a day". */
const NUMBER_PREFIXES = createWordSet(
  'twenty thirty forty fifty sixty seventy eighty ninety hundred thousand half point minus',
);

const FREQUENCY_WORDS = createWordSet('every each once twice times');
/** The length of "every two or three weeks". */
const MAX_FREQUENCY_WORD_COUNT = 5;

function isNumber(word: string): boolean {
  return parseCardinal(word) !== null || parseOrdinal(word) !== null;
}

/** Detects "3 times weekly" and "2x daily", but not "Check bus times weekly". */
function hasTrailingMultiplier(titleWords: string[]): boolean {
  const lastWord = titleWords.at(-1) ?? '';
  const countWord = titleWords.at(-2) ?? '';
  const isCount = isNumber(countWord) || countWord === 'few' || countWord === 'several';
  return /^\d+x$/.test(lastWord) || (isCount && (lastWord === 'times' || lastWord === 'x'));
}

/** Detects a title that ends in an unsupported frequency: "every few weeks | on Mondays". */
function hasTrailingFrequency(titleWords: string[]): boolean {
  const lastWord = titleWords.at(-1) ?? '';
  if (!parsePeriodNoun(lastWord) && !parseWeekdaySet(lastWord) && !isNumber(lastWord)) return false;
  return titleWords.slice(-MAX_FREQUENCY_WORD_COUNT).some((word) => FREQUENCY_WORDS.has(word));
}

/** Detects a boundary inside "-2", "1.5", "2 - 3", "twenty one" or "1 week 2 days". */
function isInsideQuantity({ titleWords, separator, firstPhraseWord }: Boundary): boolean {
  if (!isNumber(firstPhraseWord) && firstPhraseWord !== 'a') return false;
  const lastWord = titleWords.at(-1) ?? '';
  const hasSignOrDecimalPoint = /\s[-–.]$/.test(separator);
  const isJoinedToNumber = isNumber(lastWord) && /^[.,:]$|[-–—/]/.test(separator);
  const isAfterDuration = parsePeriodNoun(lastWord) !== null && isNumber(titleWords.at(-2) ?? '');
  return (
    hasSignOrDecimalPoint || isJoinedToNumber || isAfterDuration || NUMBER_PREFIXES.has(lastWord)
  );
}

/** Returns whether the phrase after `boundary` is independent of the title before it. */
export function isPhraseBoundary(boundary: Boundary): boolean {
  const { titleWords, separator, firstPhraseWord } = boundary;
  const lastWord = titleWords.at(-1) ?? '';
  if (PHRASE_MODIFIERS.has(lastWord) || hasTrailingMultiplier(titleWords)) return false;
  // A day of the month that the grammar did not consume: "on the 1st and 15th | every month".
  if (lastWord !== 'first' && parseOrdinal(lastWord) !== null) return false;

  const isAfterFrequency = hasTrailingFrequency(titleWords);
  // "for each day | every Sunday" has a boundary, but "every Monday | every 2 weeks" has none.
  if (isQuantifier(firstPhraseWord)) return !isAfterFrequency || parseWeekday(lastWord) === null;
  if (isAfterFrequency) return false;
  if (firstPhraseWord === 'on') return true;

  // "tri-weekly", "example.com/daily" and "Book two weekends".
  const isInsideWord = /^[-./]$/.test(separator);
  const isCountedNoun = isNumber(lastWord) && parseWeekdaySet(firstPhraseWord) !== null;
  return !(
    isInsideWord ||
    isCountedNoun ||
    COMPLEMENT_HEADS.has(lastWord) ||
    isInsideQuantity(boundary)
  );
}
