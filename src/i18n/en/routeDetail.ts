export const routeDetail = {};
