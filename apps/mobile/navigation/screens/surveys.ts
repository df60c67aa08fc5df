export const surveysScreens = {};
