import Papa from 'papaparse';

/** Without it, Excel reads the file in a legacy encoding instead of UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Matches a cell that a spreadsheet would evaluate. Papa Parse's default pattern misses multi-line
 * cells and the full-width characters, which East Asian locales also treat as formula prefixes.
 */
const FORMULA_PATTERN = /^[\s=+\-@＝＋－＠]/;

/** Returns a CSV file for a spreadsheet. An apostrophe precedes each cell that could be a formula. */
export function formatCsv<Column extends string>(
  columns: readonly Column[],
  rows: Partial<Record<Column, string | null>>[],
): string {
  const csv = Papa.unparse(
    { fields: [...columns], data: rows },
    // Quotes keep a cell whole in a spreadsheet that also splits on semicolons and tabs.
    { quotes: true, escapeFormulae: FORMULA_PATTERN },
  );
  return BYTE_ORDER_MARK + csv;
}
