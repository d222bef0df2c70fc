import { toString as renderQrCode } from 'qrcode';

import { formatCardNumber } from '../../../domain/cardNumber';
import { palettes } from '../../../theme/colors';

// 3 × 7 labels of 63.5 × 38.1 mm, the most common A4 sticker sheet.
const LABELS_PER_PAGE = 21;
const { qrForeground, qrBackground } = palettes.light;

const STYLE = `
  @page { size: A4; margin: 0 }
  body { margin: 0; color: ${qrForeground}; background: ${qrBackground};
    font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif }
  section { box-sizing: border-box; width: 210mm; padding: 15.15mm 7.25mm 0; display: grid;
    grid-template-columns: repeat(3, 63.5mm); grid-auto-rows: 38.1mm; column-gap: 2.5mm }
  section + section { break-before: page }
  article { display: flex; align-items: center; padding: 0 2mm; overflow: hidden }
  svg { flex: none; width: 31mm; height: 31mm }
  div { min-width: 0 }
  h1 { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3;
    margin: 0; overflow: hidden; overflow-wrap: anywhere;
    font-size: 3.3mm; line-height: 4mm }
  p { margin: 1mm 0 2mm; font-size: 2.6mm }
  code { display: block; width: 10ch; font: bold 4mm/4.8mm Menlo, monospace }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

interface LabelsContent {
  cardNumbers: string[];
  venueName: string;
  caption: string;
}

/** A printable document with one QR label for each card number. */
export async function buildLabelsHtml({ cardNumbers, venueName, caption }: LabelsContent) {
  const heading = `<h1>${escapeHtml(venueName)}</h1><p>${escapeHtml(caption)}</p>`;
  const labels = await Promise.all(
    cardNumbers.map(async (cardNumber) => {
      const qrCode = await renderQrCode(cardNumber, { type: 'svg', errorCorrectionLevel: 'H' });
      const number = `<code>${formatCardNumber(cardNumber)}</code>`;
      return `<article>${qrCode}<div>${heading}${number}</div></article>`;
    }),
  );
  const pages = Array.from({ length: Math.ceil(labels.length / LABELS_PER_PAGE) }, (_, index) => {
    const pageLabels = labels.slice(index * LABELS_PER_PAGE, (index + 1) * LABELS_PER_PAGE);
    return `<section>${pageLabels.join('')}</section>`;
  });
  const head = `<meta charset="utf-8"><style>${STYLE}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${pages.join('')}</body></html>`;
}
