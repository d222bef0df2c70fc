export const virtualCard = {};
