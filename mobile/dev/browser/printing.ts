import type { Printing } from '@/lib/device';

async function openInNewTab(html: string) {
  open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const browserPrinting: Printing = { preview: openInNewTab, sharePdf: openInNewTab };
