import { Refusal } from '../event/refusal';

/** The last is the comma that a Chinese keyboard types. */
export const DELIMITERS = ['\t', ';', ',', '，'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export interface Row {
  /** The number that a spreadsheet shows: blank rows count, a line break inside quotes does not. */
  number: number;
  cells: string[];
}

const PLAIN_LINE = /[^"\r\n]*/y;
const PADDING = / */y;

function endOfMatch(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  pattern.test(text);
  return pattern.lastIndex;
}

/** Where the quote at `opening` closes, or -1. A doubled quote stands for one and closes nothing. */
function closingQuote(text: string, opening: number): number {
  let at = text.indexOf('"', opening + 1);
  while (at !== -1 && text[at + 1] === '"') at = text.indexOf('"', at + 2);
  return at;
}

/** The rows that hold anything, with their cells trimmed. Lazy, so that a caller can stop at a limit. */
export function* parseCsv(text: string, delimiter: Delimiter): Generator<Row> {
  const plainCell = new RegExp(`[^${delimiter}\\r\\n]*`, 'y');
  const blankLine = new RegExp(`[ ${delimiter}]*(\\r\\n?|\\n|$)`, 'y');
  const endsCell = (index: number): boolean => endOfMatch(plainCell, text, index) === index;
  let at = 0;
  let number = 1;

  function readCell(): string {
    const start = endOfMatch(PADDING, text, at);
    if (text[start] === '"') {
      const closing = closingQuote(text, start);
      const quoted = text.slice(start + 1, closing);
      at = endOfMatch(PADDING, text, closing + 1);
      if (closing !== -1 && endsCell(at)) return quoted.replace(/""/g, '"').replace(/\r\n?/g, '\n');
      // Reading on would swallow the rows below. Quotes that close on their line are a nickname's.
      if (closing === -1 || /[\r\n]/.test(quoted))
        throw new Refusal('csvImport.refused.openQuote', { row: `${number}` });
    }
    at = endOfMatch(plainCell, text, start);
    return text.slice(start, at);
  }

  function readCells(): string[] {
    const start = at;
    const end = endOfMatch(PLAIN_LINE, text, start);
    if (text[end] !== '"') {
      at = end;
      return text.slice(start, end).split(delimiter);
    }
    const cells = [readCell()];
    while (text[at] === delimiter) {
      at += 1;
      cells.push(readCell());
    }
    return cells;
  }

  for (; at < text.length; number += 1) {
    // A spreadsheet may save a million empty rows, so they are passed over without being split.
    const nextLine = endOfMatch(blankLine, text, at);
    if (nextLine > at) {
      at = nextLine;
      continue;
    }
    const cells = readCells().map((cell) => cell.trim());
    if (cells.some(Boolean)) yield { number, cells };
    at += text.startsWith('\r\n', at) ? 2 : 1;
  }
}
