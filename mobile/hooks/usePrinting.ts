import type { PrintedDocument } from '@triplicate/domain/documents/document';
import { countOf } from '@triplicate/domain/values/text';
import { useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import { printablePage } from '@/lib/documents/page';
import { confirm } from '@/store/dialogStore';
import { useShowFailure } from './useShowFailure';

function confirmWithout(missingPictures: number): Promise<boolean> {
  return confirm({
    icon: 'cloud-offline-outline',
    title: `Leave out ${countOf(missingPictures, 'picture')}?`,
    message: 'Photos and signatures that aren’t on this device need a connection to download.',
    confirmLabel: 'Leave out',
  });
}

export function usePrinting(document: PrintedDocument) {
  const account = useAccount();
  const showFailure = useShowFailure();
  const [busy, setBusy] = useState(false);
  const { printing } = account.device;

  async function print(handOver: (html: string) => Promise<void>) {
    setBusy(true);
    try {
      const { html, missingPictures } = await printablePage(account, document);
      if (missingPictures === 0 || (await confirmWithout(missingPictures))) await handOver(html);
    } catch (error) {
      showFailure('The PDF couldn’t be made', error);
    }
    setBusy(false);
  }

  return {
    busy,
    preview: () => print((html) => printing.preview(html)),
    share: () => print((html) => printing.sharePdf(html, document.title)),
  };
}
