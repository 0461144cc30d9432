import { FormEditorScreen } from './forms/FormEditorScreen';
import { FormScreen } from './forms/FormScreen';
import { TemplatePickerScreen } from './forms/TemplatePickerScreen';
import { IssueOrderScreen } from './purchasing/IssueOrderScreen';
import { OrderScreen } from './purchasing/OrderScreen';
import { ReceiptScreen } from './purchasing/ReceiptScreen';
import { ReceiveScreen } from './purchasing/ReceiveScreen';
import { RequestEditorScreen } from './purchasing/RequestEditorScreen';
import { RequestScreen } from './purchasing/RequestScreen';
import { NewTicketScreen, TicketEditorScreen } from './tickets/TicketEditorScreen';
import { TicketScreen } from './tickets/TicketScreen';
import { NewTimecardScreen, TimecardEditorScreen } from './timecards/TimecardEditorScreen';
import { TimecardScreen } from './timecards/TimecardScreen';

/** The screens that show or edit one record. On a tablet they open beside their list. */
export const recordScreens = {
  TemplatePicker: TemplatePickerScreen,
  FormEditor: FormEditorScreen,
  Form: FormScreen,

  NewTimecard: NewTimecardScreen,
  TimecardEditor: TimecardEditorScreen,
  Timecard: TimecardScreen,

  NewTicket: NewTicketScreen,
  TicketEditor: TicketEditorScreen,
  Ticket: TicketScreen,

  RequestEditor: RequestEditorScreen,
  MaterialRequest: RequestScreen,
  IssueOrder: IssueOrderScreen,
  Order: OrderScreen,
  Receive: ReceiveScreen,
  Receipt: ReceiptScreen,
};
