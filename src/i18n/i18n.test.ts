import { i18n, resolveLanguage } from './i18n';
import { en } from './locales/en';
import { ro } from './locales/ro';

const PLURAL_SUFFIX = /_(one|few|other)$/;

function flatten(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const getKeys = (resources) => flatten(resources).map(([key]) => key);

function getPlaceholders(text) {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

describe.each(Object.keys(en))('the namespace %s', (namespace) => {
  test('has the same keys in both languages, with a Romanian _few for every plural', () => {
    const expectedKeys = getKeys(en[namespace]).flatMap((key) =>
      key.endsWith('_one') ? [key, key.replace(PLURAL_SUFFIX, '_few')] : [key],
    );

    expect(getKeys(ro[namespace]).sort()).toEqual(expectedKeys.sort());
  });

  test('has the same placeholders in both languages', () => {
    const englishTexts = Object.fromEntries(flatten(en[namespace]));
    const mismatches = flatten(ro[namespace]).filter(
      ([key, text]) =>
        key in englishTexts &&
        getPlaceholders(text).join() !== getPlaceholders(englishTexts[key]).join(),
    );

    expect(mismatches).toEqual([]);
  });
});

test('both languages have the same namespaces', () => {
  expect(Object.keys(ro)).toEqual(Object.keys(en));
});

test('Romanian uses comma-below letters and no cedilla', () => {
  expect(flatten(ro).filter(([, text]) => /[\u015E\u015F\u0162\u0163]/.test(text))).toEqual([]);
});

test.each([
  [1, 'o turnare'],
  [2, '2 turnări'],
  [20, '20 de turnări'],
])('the Romanian plural of %d pours is "%s"', (count, expected) => {
  expect(i18n.t('pourCount', { count, lng: 'ro' })).toBe(expected);
});

test.each([
  ['system', ['hu', 'ro', 'en'], 'ro'],
  ['system', ['de'], 'en'],
  ['en', ['ro'], 'en'],
])('the preference %s on a device with %j is %s', (preference, deviceCodes, expected) => {
  expect(resolveLanguage(preference, deviceCodes)).toBe(expected);
});
