import { FormEditorScreen } from './FormEditorScreen';
import { FormScreen } from './FormScreen';
import { FormsScreen } from './FormsScreen';
import { TemplatePickerScreen } from './TemplatePickerScreen';

export const formScreens = {
  Forms: FormsScreen,
  TemplatePicker: TemplatePickerScreen,
  FormEditor: FormEditorScreen,
  Form: FormScreen,
};
