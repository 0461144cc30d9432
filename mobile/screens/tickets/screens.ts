import { TicketEditorScreen } from './TicketEditorScreen';
import { TicketScreen } from './TicketScreen';
import { TicketsScreen } from './TicketsScreen';

export const ticketScreens = {
  Tickets: TicketsScreen,
  TicketEditor: TicketEditorScreen,
  Ticket: TicketScreen,
};
