import { succeeded, unreachable } from './api';

/** Saves a response as the file that the server named. */
export async function saveDownload(request: Promise<Response>): Promise<void> {
  const response = await succeeded(request);
  const [, filename = ''] = response.headers.get('content-disposition')?.split("''") ?? [];

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob().catch(unreachable));
  link.download = decodeURIComponent(filename);
  link.click();
  URL.revokeObjectURL(link.href);
}
