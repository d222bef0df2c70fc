export const happyHours = {};
