export const timecardScreens = {};
