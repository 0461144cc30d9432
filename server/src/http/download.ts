/** Headers that make a browser save the response under a name that may hold any text. */
export function downloadHeaders(filename: string, contentType: string): Record<string, string> {
  const encoded = encodeURIComponent(filename.toWellFormed()).replace(/['()*]/g, '_');

  return {
    'Content-Type': contentType,
    'Content-Disposition': `attachment; filename*=UTF-8''${encoded}`,
    'Cache-Control': 'no-store',
  };
}
