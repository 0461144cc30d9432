export const ticketScreens = {};
