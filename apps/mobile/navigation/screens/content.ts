export const contentScreens = {};
