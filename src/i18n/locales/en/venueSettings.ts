export const venueSettings = {};
