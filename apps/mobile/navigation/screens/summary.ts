export const summaryScreens = {};
