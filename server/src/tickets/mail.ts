export const ticketMail = {};
