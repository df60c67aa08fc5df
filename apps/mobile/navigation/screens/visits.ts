export const visitsScreens = {};
