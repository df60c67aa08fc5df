export const cataloguesScreens = {};
