import { isBlank, normalizeText } from './cell-text';
import { isAmountCell } from './parse-amount-cell';
import { isDateCell } from './parse-date-cell';

export interface Header {
  rowIndex: number;
  /** How well the row names the cells of a dated row below it. */
  score: number;
}

interface Candidate {
  rowIndex: number;
  /** Empty for a cell that is blank or an amount. */
  names: string[];
}

const DATE_WORD_PATTERN = /date|day|week|datum|fecha/;
/** Less than one named cell, so that it only breaks ties. */
const DATE_WORD_SCORE = 0.5;

/** Returns the dateless row that best names the cells of a dated row below it. */
export function findHeader(rows: string[][]): Header | null {
  // Nearest first, so that a header wins a tie with the titles above it.
  const candidates: Candidate[] = [];
  let header: Header | null = null;

  for (const [rowIndex, cells] of rows.entries()) {
    const dateIndex = cells.findIndex(isDateCell);
    if (dateIndex === -1) {
      const names = cells.map((cell) => (isAmountCell(cell) ? '' : normalizeText(cell)));
      const isRepeat = candidates.some((candidate) => candidate.names.join() === names.join());
      if (!isRepeat) candidates.unshift({ rowIndex, names });
      continue;
    }
    for (const candidate of candidates) {
      const score = calculateScore(candidate.names, cells, dateIndex);
      if (score > (header?.score ?? 0)) header = { rowIndex: candidate.rowIndex, score };
    }
  }
  return header;
}

function calculateScore(names: string[], cells: string[], dateIndex: number): number {
  const namedCells = cells.filter((cell, index) => names[index] && !isBlank(cell));
  const hasDateWord = DATE_WORD_PATTERN.test(names[dateIndex] ?? '');
  return namedCells.length + (hasDateWord ? DATE_WORD_SCORE : 0);
}
