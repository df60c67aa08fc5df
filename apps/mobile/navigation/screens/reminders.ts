export const remindersScreens = {};
