import type { Browser } from '@playwright/test';

export interface Capture {
  caption: string;
  image: Buffer;
}

/** Lays `captures` out in rows of `columnCount`, and writes the picture to `filePath`. */
export async function writeContactSheet(
  browser: Browser,
  filePath: string,
  captures: Capture[],
  columnCount: number,
) {
  const figures = captures.map(
    ({ caption, image }) =>
      `<figure><img src="data:image/png;base64,${image.toString('base64')}">${caption}</figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 12px;
             padding: 12px; background: silver; font: 14px sans-serif; }
      figure { margin: 0; display: flex; flex-direction: column; align-items: start; }
    </style>
    <main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: filePath });
  await page.close();
}
