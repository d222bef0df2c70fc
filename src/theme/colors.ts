/** Colours that are the same in both colour schemes. */
const fixedColors = {
  accent: '#F5A01E',
  onAccent: '#1D1813',
  inverse: '#1D1813',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#D9D0C5',
  onInverseAccent: '#FFB84D',
  inverseHighlight: 'rgba(255, 255, 255, 0.14)',
  qrBackground: '#FFFFFF',
  qrForeground: '#1D1813',
  foam: '#FFF8E7',
  backdrop: '#0B0806',
};

const light = {
  ...fixedColors,
  background: '#F5F3EF',
  backgroundGradient: '#F5DFBA',
  surface: '#FFFFFF',
  field: '#EFEBE4',
  border: '#E6E1D8',
  text: '#1D1813',
  textSecondary: '#6A6158',
  primary: '#33281F',
  onPrimary: '#FFFFFF',
  accentText: '#9A4E00',
  accentSoft: '#FDEED6',
  success: '#0A6B4A',
  successSoft: '#E2F4EB',
  warning: '#8A5200',
  warningSoft: '#FFF3CF',
  danger: '#B3203B',
  dangerSoft: '#FDE8EB',
  onDanger: '#FFFFFF',
  tabBar: '#33281F',
  segment: '#FFFFFF',
  barTop: '#FBDDA0',
  barBottom: '#F3B873',
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;

const dark: Palette = {
  ...fixedColors,
  background: '#15110E',
  backgroundGradient: '#43290D',
  surface: '#221C17',
  field: '#2E2721',
  border: '#3A322B',
  text: '#FAF7F2',
  textSecondary: '#B3A89C',
  primary: '#F5A01E',
  onPrimary: '#1D1813',
  accentText: '#FFB84D',
  accentSoft: '#3D2B12',
  success: '#4FD6A0',
  successSoft: '#15332A',
  warning: '#F9C74F',
  warningSoft: '#3A3012',
  danger: '#FF8A9B',
  dangerSoft: '#3F1C22',
  onDanger: '#1D1813',
  tabBar: '#3A3028',
  segment: '#574B40',
  barTop: '#9C7A35',
  barBottom: '#8F5010',
};

export const palettes = { light, dark };
export type ColorScheme = keyof typeof palettes;

/** The foreground and background tokens of icon squares, badges and notices. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'field' },
  accent: { foreground: 'accentText', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;
export type Tone = keyof typeof tones;

export const gradients = {
  amber: ['#FFC94F', '#F5A01E', '#E97B0C'],
  dark: ['#55422F', '#382B20', '#211A14'],
} as const;

export const beerColors = {
  pale: '#F8DE7E',
  gold: '#F5C242',
  amber: '#E08A1E',
  red: '#B5502A',
  brown: '#6B3F1D',
  black: '#35211A',
};
export type BeerColor = keyof typeof beerColors;

export const shadows = {
  floating: '0 8px 20px rgba(29, 24, 19, 0.22)',
  amber: '0 10px 22px rgba(233, 123, 12, 0.24)',
};

/** Converts a token to its Tailwind and CSS variable name: `accentSoft` is `accent-soft`. */
export function getCssName(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
