import type { Signature } from '@triplicate/domain/signatures/signature';
import { useRef, useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import { collectSignature, type Signing } from '@/lib/signatures/collect';
import { useExplain } from './useShowFailure';

/** Turns what the pad holds into one signature, however often Done is tapped. */
export function useCollectSignature(signing: Signing, onSigned: (signature: Signature) => void) {
  const account = useAccount();
  const explain = useExplain();
  const collecting = useRef(false);
  const [problems, setProblems] = useState<{ name?: string; ink?: string }>({});

  async function collect(ink: string | null) {
    if (signing.signerName === '') return setProblems({ name: 'Enter the signer’s name' });
    if (ink === null) return setProblems({ ink: 'Sign in the box first' });
    if (collecting.current) return;

    collecting.current = true;
    try {
      onSigned(await collectSignature(account, ink, signing));
      account.device.haptics.success();
    } catch (error) {
      collecting.current = false;
      setProblems({ ink: explain(error) });
    }
  }

  return { collect, problems };
}
