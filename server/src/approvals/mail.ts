export const approvalMail = {};
