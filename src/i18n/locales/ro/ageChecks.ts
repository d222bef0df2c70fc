export const ageChecks = {};
