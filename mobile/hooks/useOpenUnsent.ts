import { useNavigation } from '@react-navigation/native';
import type { Unsent } from '@/lib/sync/unsent';

/** Opens the record behind an outbox entry. These screens work even when the project is gone. */
export function useOpenUnsent() {
  const navigation = useNavigation();

  return ({ kind, recordId }: Unsent) => {
    if (kind === 'form') navigation.navigate('Form', { formId: recordId });
  };
}
