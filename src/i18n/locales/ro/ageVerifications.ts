export const ageVerifications = {};
