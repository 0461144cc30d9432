export const purchasingMail = {};
