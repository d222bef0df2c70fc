/** Colours of the logo, the map pins and the camera overlay, which are the same in both themes. */
export const artworkColors = {
  gradient: ['#FFC94F', '#F5A01E', '#E97B0C'],
  accent: '#F5A01E',
  ink: '#1D1813',
  foam: '#FFF8EA',
  scrim: 'rgba(21, 17, 14, 0.62)',
} as const;
