/** NUL padding, zero-width characters, direction marks and a BOM left by joining files. */
const INVISIBLE_PATTERN = /[\0\u200B-\u200F\uFEFF]/g;
const FORMULA_PATTERN = /^[=+\-@]/;
const MAX_DISPLAY_LENGTH = 60;

/** Returns the form in which cells are compared: lowercase, single spaces, no formula escape. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[' ]+/, '')
    .toLowerCase();
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** A leading apostrophe keeps a spreadsheet from evaluating `text`. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns the start of `cell` on one line, for display. */
export function shortenCell(cell: string): string {
  const text = cell.trim().replace(/\s+/g, ' ');
  return text.length > MAX_DISPLAY_LENGTH ? `${text.slice(0, MAX_DISPLAY_LENGTH)}…` : text;
}

export function quoteCell(cell: string): string {
  return `“${shortenCell(cell)}”`;
}

/** Numbers the repeats of a name: "Sales", "Sales (2)". */
export function numberRepeatedNames(names: string[]): string[] {
  const usedKeys = new Set<string>();
  return names.map((name) => {
    let uniqueName = name;
    for (let number = 2; usedKeys.has(normalizeText(uniqueName)); number++) {
      uniqueName = `${name} (${number})`;
    }
    usedKeys.add(normalizeText(uniqueName));
    return uniqueName;
  });
}
