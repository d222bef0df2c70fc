import type { Page } from '@playwright/test';

/** Runs in the browser, so it cannot use anything outside its body. */
function inspectDocument(): string[] {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'switch', 'tab'];
  const TRANSLATION_KEY = /^[a-z][a-zA-Z]+([.:][a-z]\w+)+$|^[a-z]+([A-Z][a-z]+)+$|\{\{\w+/;
  const violations: string[] = [];

  const getOwnText = (element: Element) =>
    [...element.childNodes]
      .map((node) => (node instanceof Text ? node.data : ''))
      .join('')
      .trim();

  function isInHorizontalScrollView(element: Element | null): boolean {
    if (!element) return false;
    // A map pans, so its markers may be outside the window.
    if (element.matches('[data-testid="map"]')) return true;
    const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScrollable || isInHorizontalScrollView(element.parentElement);
  }

  function inspectControl(element: HTMLElement, role: string | null) {
    const name = element.ariaLabel ?? element.innerText.trim();
    const description = name ? `"${name}"` : element.outerHTML.slice(0, 120);
    const { offsetWidth: width, offsetHeight: height } = element;
    if (!role) violations.push(`Control without a role: ${description}`);
    if (!name) violations.push(`Control without a name: ${description}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      violations.push(`Target of ${width} × ${height}: ${description}`);
    }
  }

  for (const element of document.body.querySelectorAll<HTMLElement>(':not(svg, svg *)')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;

    const role = element.role ?? (element.matches('input, textarea') ? 'textbox' : null);
    const isControl = role ? [...CONTROL_ROLES, 'textbox'].includes(role) : element.tabIndex === 0;
    if (isControl) inspectControl(element, role);

    const text = getOwnText(element);
    for (const label of [text, element.ariaLabel ?? '']) {
      if (TRANSLATION_KEY.test(label)) violations.push(`Translation key: "${label}"`);
    }

    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > window.innerWidth + 1;
    if ((text || isControl) && isOutside && !isInHorizontalScrollView(element)) {
      violations.push(`Horizontal overflow: "${element.ariaLabel ?? element.innerText}"`);
    }
  }
  return violations;
}

/** Lists controls without a role, a name or a 44-point target, translation keys and overflow. */
export function findAccessibilityViolations(page: Page): Promise<string[]> {
  return page.evaluate(inspectDocument);
}
