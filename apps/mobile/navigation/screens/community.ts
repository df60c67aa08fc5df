export const communityScreens = {};
