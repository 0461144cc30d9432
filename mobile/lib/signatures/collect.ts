import { snapshotOf, type Signature } from '@triplicate/domain/signatures/signature';
import type { Account } from '@/lib/auth/account';
import { keepPicture } from '@/lib/media/storage';

export interface Signing extends Pick<Signature, 'signerName' | 'signerRole'> {
  /** What the signature covers, as the subject's rule in `domain` gives it. */
  content: unknown;
}

export async function collectSignature(
  account: Account,
  ink: string,
  { content, ...signer }: Signing,
): Promise<Signature> {
  return {
    id: await keepPicture(account, ink, 'png'),
    ...signer,
    signedAt: account.device.now().toISOString(),
    snapshot: snapshotOf(content),
  };
}
