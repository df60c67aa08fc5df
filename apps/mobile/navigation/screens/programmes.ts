export const programmesScreens = {};
