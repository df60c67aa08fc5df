export const symptomsScreens = {};
