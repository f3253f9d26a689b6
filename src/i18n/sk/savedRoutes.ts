export const savedRoutes = {};
