export const companyMail = {};
