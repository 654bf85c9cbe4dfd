/** Secure storage for one serialised value of under 2 KB. */
export interface TokenStore {
  readValue: () => Promise<string | null>;
  writeValue: (value: string) => Promise<void>;
}
