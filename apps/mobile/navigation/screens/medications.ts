export const medicationsScreens = {};
