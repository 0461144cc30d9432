import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@/context/AccountContext';
import { findAttachedSignature } from '@/lib/signatures/attached';
import type { Unsent } from '@/lib/sync/unsent';

/** Opens the record behind an outbox entry. These screens work even when the project is gone. */
export function useOpenUnsent() {
  const navigation = useNavigation();
  const { db } = useAccount();

  /** A decision or a client's signature is shown on the record that it is about. */
  function recordBehind(entry: Unsent): Pick<Unsent, 'kind' | 'recordId'> {
    if (entry.kind === 'approval' && entry.dependsOn) {
      return { kind: 'form', recordId: entry.dependsOn };
    }
    if (entry.kind === 'signature') return findAttachedSignature(db, entry.recordId) ?? entry;
    return entry;
  }

  return (entry: Unsent) => {
    const { kind, recordId } = recordBehind(entry);

    if (kind === 'form') navigation.navigate('Form', { formId: recordId });
    if (kind === 'timecard') navigation.navigate('Timecard', { timecardId: recordId });
    if (kind === 'ticket') navigation.navigate('Ticket', { ticketId: recordId });
    if (kind === 'materialRequest') navigation.navigate('MaterialRequest', { requestId: recordId });
    if (kind === 'receipt') navigation.navigate('Receipt', { receiptId: recordId });
  };
}
