import { StackActions, useNavigation } from '@react-navigation/native';
import type { Template } from '@triplicate/domain/templates/template';
import { useAccount } from '@/context/AccountContext';
import { startForm } from '@/lib/forms/drafts';
import { useShowFailure } from './useShowFailure';

/** Makes a draft, and puts its editor in place of this screen. */
export function useStartForm(projectId: string) {
  const account = useAccount();
  const navigation = useNavigation();
  const showFailure = useShowFailure();

  return (template: Template) => {
    // A second tap can land while the screen is on its way out.
    if (!navigation.isFocused()) return;

    try {
      const form = startForm(account, projectId, template);
      navigation.dispatch(StackActions.replace('FormEditor', { formId: form.id }));
    } catch (error) {
      showFailure('Couldn’t start the form', error);
    }
  };
}
