export const associationsScreens = {};
