/** Tokens and records travel to this address, so only a development build may use plain HTTP. */
export function checkedApiUrl(url: string | undefined, build: { development: boolean }): string {
  if (!url) throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the server’s address.');
  if (!build.development && !url.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https:// in a release build.');
  }

  return url.replace(/\/+$/, '');
}
