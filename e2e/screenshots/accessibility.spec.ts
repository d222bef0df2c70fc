import { expect, test } from '@playwright/test';

import { findAccessibilityViolations } from './accessibility';

const TARGET = 'style="width: 44px; height: 44px"';

for (const [violation, html] of Object.entries({
  'Control without a role': `<div tabindex="0" ${TARGET}>Load</div>`,
  'Control without a name': `<div role="button" ${TARGET}></div>`,
  'Target of 44 × 43': '<div role="button" style="width: 44px; height: 43px">Load</div>',
  'Translation key': '<div>actions.save</div>',
  'Horizontal overflow': '<div style="width: 500px">Load</div>',
})) {
  test(`the accessibility check reports "${violation}"`, async ({ page }) => {
    await page.setContent(html);

    expect(await findAccessibilityViolations(page)).toEqual([expect.stringContaining(violation)]);
  });
}
