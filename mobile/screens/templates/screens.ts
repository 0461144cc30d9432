import { TemplateBuilderScreen } from './TemplateBuilderScreen';
import { TemplatesScreen } from './TemplatesScreen';

export const templateScreens = {
  Templates: TemplatesScreen,
  TemplateBuilder: TemplateBuilderScreen,
};
