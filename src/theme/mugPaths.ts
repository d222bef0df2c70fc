// The mug is drawn in a 48 × 48 box. assets/logo.svg holds the same paths for the app icons.
export const MUG_FOAM_PATH =
  'M9.6 16.5a5.2 5.2 0 0 1-.1-10.4 7.2 7.2 0 0 1 12.7-2.2 6.8 6.8 0 0 1 9.6 3.2 4.9 4.9 0 0 1-1.7 9.4z';

export const MUG_BODY_PATH =
  'M6.8 19h25.6v2.8h4.2a7 7 0 0 1 7 7v4.4a7 7 0 0 1-7 7h-4.2v1.6a5 5 0 0 1-5 5H11.8a5 5 0 0 1-5-5z' +
  'M32.4 25.6v10.8h4a3.4 3.4 0 0 0 3.4-3.4v-4a3.4 3.4 0 0 0-3.4-3.4z' +
  'M13.6 26.3v13.4a1.7 1.7 0 0 0 3.4 0V26.3a1.7 1.7 0 0 0-3.4 0z' +
  'M22.2 26.3v13.4a1.7 1.7 0 0 0 3.4 0V26.3a1.7 1.7 0 0 0-3.4 0z';
