export const tripOptions = {};
