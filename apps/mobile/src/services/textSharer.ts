/** Both methods reject if the platform refuses. Dismissing the share sheet is not a failure. */
export interface TextSharer {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
