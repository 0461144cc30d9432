import { IssueOrderScreen } from './IssueOrderScreen';
import { MaterialsScreen } from './MaterialsScreen';
import { OrderScreen } from './OrderScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { ReceiveScreen } from './ReceiveScreen';
import { RequestEditorScreen } from './RequestEditorScreen';
import { RequestScreen } from './RequestScreen';

export const purchasingScreens = {
  Materials: MaterialsScreen,
  RequestEditor: RequestEditorScreen,
  MaterialRequest: RequestScreen,
  IssueOrder: IssueOrderScreen,
  Order: OrderScreen,
  Receive: ReceiveScreen,
  Receipt: ReceiptScreen,
};
