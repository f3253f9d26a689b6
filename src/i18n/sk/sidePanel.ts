export const sidePanel = {};
