export const hike = {};
