import type { Signature } from '@triplicate/domain/signatures/signature';
import { useAccount } from '@/context/AccountContext';
import {
  attachSignature,
  signaturesAttachedTo,
  type RecordToSign,
} from '@/lib/signatures/attached';
import { useLocal } from './useLocal';

/** What clients signed after the record was submitted, by link or in person, oldest first. */
export function useAttachedSignatures(recordId: string) {
  return useLocal(['signature'], ['attachedSignatures', recordId], (db) =>
    signaturesAttachedTo(db, recordId),
  );
}

export function useAttachSignature(record: RecordToSign) {
  const account = useAccount();
  return (signature: Signature) => attachSignature(account, record, signature);
}
