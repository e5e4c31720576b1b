/** Text limits count UTF-16 code units after trimming. firestore.rules repeats them. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const MAX_REPEAT_INTERVAL = 99;
export const MAX_OPEN_TASK_COUNT = 1000;
export const MAX_PASTED_LINE_COUNT = 100;

/** The number of days of completions that Done lists. */
export const HISTORY_DAY_COUNT = 30;
