export const trialsScreens = {};
