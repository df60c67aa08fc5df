export const recordsScreens = {};
