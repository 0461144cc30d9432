const UUID_PATTERN = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

function randomHexDigit(): string {
  const [byte = 0] = crypto.getRandomValues(new Uint8Array(1));
  return (byte % 16).toString(16);
}

/** A random UUID. Browsers offer `crypto.randomUUID` only over HTTPS. */
export function newId(): string {
  return UUID_PATTERN.replaceAll('x', randomHexDigit);
}
