import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@/context/AccountContext';
import type { Account } from '@/lib/auth/account';
import { useShowFailure } from './useShowFailure';

/** Runs `start`, which stores a new record and opens its editor, and says so if it fails. */
export function useStartRecord(what: string) {
  const account = useAccount();
  const navigation = useNavigation();
  const showFailure = useShowFailure();

  return (start: (account: Account) => void) => {
    // A second tap can land while the editor is on its way in.
    if (!navigation.isFocused()) return;

    try {
      start(account);
    } catch (error) {
      showFailure(`Couldn’t start the ${what}`, error);
    }
  };
}
