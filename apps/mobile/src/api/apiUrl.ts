/** Validates the server's address and removes a trailing slash. */
export function parseApiUrl(value: unknown): string {
  if (typeof value !== 'string' || !/^https?:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http(s) URL, received ${JSON.stringify(value)}`);
  }
  return value.replace(/\/$/, '');
}
