export const venueSwitcher = {};
