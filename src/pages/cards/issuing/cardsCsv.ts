import { formatCardNumber } from '../../../domain/cardNumber';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

/** Quotes `text`, with an apostrophe before anything that a spreadsheet would run as a formula. */
function formatCell(text: string): string {
  const inertText = /^\s*[=+\-@]/.test(text) ? `'${text}` : text;
  return `"${inertText.replaceAll('"', '""')}"`;
}

interface CardsCsvContent {
  cardNumbers: string[];
  venueName: string;
  headings: [number: string, venue: string];
  delimiter: ',' | ';';
}

/** Hyphens keep a number as text; a spreadsheet would round its 16th digit. Readers ignore them. */
export function buildCardsCsv({ cardNumbers, venueName, headings, delimiter }: CardsCsvContent) {
  const rows = cardNumbers.map((cardNumber) => [
    formatCardNumber(cardNumber).replaceAll(' ', '-'),
    venueName,
  ]);
  const lines = [headings, ...rows].map((cells) => `${cells.map(formatCell).join(delimiter)}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
