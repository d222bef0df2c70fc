import { i18n } from '../i18n/i18n';
import {
  abvRule,
  createAmountRule,
  createLitresRule,
  createNumberRule,
  emailRule,
  reasonRule,
} from './fieldRules';

const amountRule = createAmountRule();

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['2,9', 290],
  ['2.90', 290],
  [' 19,99 ', 1999],
  ['1 000', 100_000],
  ['1\u00A0000', 100_000],
  ['1.000,00', 100_000],
  ['1,000.00', 100_000],
  [',5', 50],
  ['12.', 1200],
  ['0.29', 29],
])('the amount "%s" is %d minor units', (text, expected) => {
  expect(amountRule.validateSync(text)).toBe(expected);
});

test.each(['1.000', '12,345'])('the amount "%s" asks for at most two decimals', (text) => {
  expect(() => amountRule.validateSync(text)).toThrow('Use at most two decimals');
});

test.each(['abc', '1e3', '1 0', '1.2.3', '1,00.5', '-', '.', '0x10', '10%'])(
  'the amount "%s" asks for a number',
  (text) => {
    expect(() => amountRule.validateSync(text)).toThrow('Enter a number');
  },
);

test.each(['0', '-5', '1000.01', '9'.repeat(30)])('the amount "%s" names the limits', (text) => {
  expect(() => amountRule.validateSync(text)).toThrow('Enter a value between 0.01 and 1,000.00');
});

test('a blank amount is reported as missing', () => {
  expect(() => amountRule.validateSync('  ')).toThrow('Fill in this field');
});

test.each(['-12,5', '\u221212.50', '- 12.5'])('the signed amount "%s" is negative', (text) => {
  expect(createAmountRule({ min: -100_000 }).validateSync(text)).toBe(-1250);
});

test.each(['5,2', '5.2%', '5.2 %'])('the ABV "%s" is 5.2', (text) => {
  expect(abvRule.validateSync(text)).toBe(5.2);
});

test('an ABV above 20 names the limits', () => {
  expect(() => abvRule.validateSync('20,1')).toThrow('Enter a value between 0 and 20');
});

test('an integer rule refuses a fraction', () => {
  const rule = createNumberRule({ min: 1, max: 500 });

  expect(() => rule.validateSync('2,5')).toThrow('Enter a whole number');
});

test('litres are converted to millilitres', () => {
  expect(createLitresRule({ min: 1000, max: 60_000 }).validateSync('19,5')).toBe(19_500);
});

test('an email address is trimmed and lower-cased', () => {
  expect(emailRule.validateSync(' Ana@Example.COM ')).toBe('ana@example.com');
});

test('an email address needs a domain with a dot', () => {
  expect(() => emailRule.validateSync('ana@example')).toThrow('Enter an email address');
});

test('spaces do not count towards the length of a reason', () => {
  expect(() => reasonRule.validateSync(' ab ')).toThrow('Enter at least 3 characters');
});

test('a message is in the language that is current when the error occurs', async () => {
  await i18n.changeLanguage('ro');

  expect(() => amountRule.validateSync('1.000')).toThrow('Folosește cel mult două zecimale');
});
