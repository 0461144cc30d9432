export const timecardMail = {};
