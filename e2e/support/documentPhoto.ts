import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../dev/runner/stack';

/** Any image passes for a document, because only staff judge what it shows. */
export const DOCUMENT_PHOTO_PATH = path.join(REPOSITORY_ROOT, 'assets/icon.png');

export async function chooseDocumentPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(DOCUMENT_PHOTO_PATH);
}
