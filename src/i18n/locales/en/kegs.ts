export const kegs = {};
