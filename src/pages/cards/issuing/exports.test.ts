import { buildCardsCsv } from './cardsCsv';
import { buildLabelsHtml } from './labelsHtml';

const CARD_NUMBER = '4242424242424242';

function buildCsvRow(venueName: string) {
  const csv = buildCardsCsv({
    cardNumbers: [CARD_NUMBER],
    venueName,
    headings: ['Card number', 'Venue'],
    delimiter: ';',
  });
  return csv.split('\r\n')[1];
}

test('a number in the CSV is text that a spreadsheet does not round', () => {
  expect(buildCsvRow('Hala 9')).toBe('"4242-4242-4242-4242";"Hala 9"');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['La "Halba"; Cluj', '"La ""Halba""; Cluj"'],
  ['Hala\n9', '"Hala\n9"'],
])('the venue name %j stays one text cell in the CSV', (venueName, expectedCell) => {
  expect(buildCsvRow(venueName)).toBe(`"4242-4242-4242-4242";${expectedCell}`);
});

test('markup in the venue name stays text on a label', async () => {
  const html = await buildLabelsHtml({
    cardNumbers: [CARD_NUMBER],
    venueName: '<b>x</b>',
    caption: '',
  });

  expect(html).toContain('<h1>&#60;b&#62;x&#60;/b&#62;</h1>');
});

test('the 22nd label starts a second page', async () => {
  const cardNumbers = Array.from({ length: 22 }, () => CARD_NUMBER);

  const html = await buildLabelsHtml({ cardNumbers, venueName: 'Hala 9', caption: '' });

  const pages = html.split('<section>').slice(1);
  expect(pages.map((page) => page.match(/<article>/g)?.length)).toEqual([21, 1]);
});
