export const radii = { icon: 12, field: 14, button: 16, card: 22, sheet: 28 };

export const layout = {
  gutter: 20,
  gap: 12,
  tabBarHeight: 62,
  /** The smallest distance between the bottom edge of the window and a control. */
  minimumBottomInset: 16,
};

export const motion = { pressScale: 0.98, revealDurationMs: 380, revealDistance: 18 };
