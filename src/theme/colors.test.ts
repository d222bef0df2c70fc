import { gradients, palettes, tones } from './colors';

const AA_CONTRAST = 4.5;

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_TOKENS = ['text', 'textSecondary', 'accentText', 'success', 'warning', 'danger'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => ['background', 'surface', 'field'].map((base) => [text, base])),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['text', 'backgroundGradient'],
  ['textSecondary', 'backgroundGradient'],
  ['textSecondary', 'border'],
  ['text', 'segment'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
  ['onInverse', 'tabBar'],
  ['onInverseSecondary', 'tabBar'],
  ['onInverseAccent', 'tabBar'],
  ['qrForeground', 'qrBackground'],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  test.each(TOKEN_PAIRS)('%s on %s has AA contrast', (foreground, background) => {
    expect(getContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      AA_CONTRAST,
    );
  });

  test.each([
    ['onAccent', 'amber'],
    ['onInverse', 'dark'],
  ])('%s has AA contrast on every stop of the %s gradient', (foreground, gradient) => {
    const contrasts = gradients[gradient].map((stop) => getContrast(palette[foreground], stop));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(AA_CONTRAST);
  });
});
