import { useState } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { saveDownload } from '@/lib/download';
import { pathWith } from '@/lib/paths';
import { showFailure } from '@/store/toastStore';
import { Button } from './Button';

/** Fetches the file itself, so that a refusal shows as a message and not as a broken download. */
export function DownloadButton({ label, url }: { label: string; url: string }) {
  const [busy, setBusy] = useState(false);

  async function download() {
    setBusy(true);
    await saveDownload(fetch(url)).catch(showFailure);
    setBusy(false);
  }

  return (
    <Button variant="outline" icon={IoDownloadOutline} busy={busy} onClick={download}>
      {label}
    </Button>
  );
}

export function ExportButtons({
  path,
  filter = {},
}: {
  path: string;
  filter?: Record<string, string | undefined>;
}) {
  const urlOf = (format: string) => pathWith(path, { ...filter, format });

  return (
    <>
      <DownloadButton label="Export CSV" url={urlOf('csv')} />
      <DownloadButton label="Export Excel" url={urlOf('xlsx')} />
    </>
  );
}
