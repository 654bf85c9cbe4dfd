import { z } from 'zod';

const serverUrlsSchema = z.object({ apiUrl: z.url(), controlUrl: z.url() });
export type ServerUrls = z.infer<typeof serverUrlsSchema>;

declare global {
  interface Window {
    /** Set by browser tests, which run one export against servers on different ports. */
    serverUrls?: ServerUrls;
  }
}

export const serverUrls = serverUrlsSchema.parse(
  window.serverUrls ?? {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    controlUrl: process.env.EXPO_PUBLIC_CONTROL_URL,
  },
);
