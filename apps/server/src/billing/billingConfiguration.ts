import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { emailSchema } from '@coach/domain/auth';
import { z } from 'zod';
import { parseEnvironment } from '../configuration.ts';
import { type AppStoreConfiguration, createAppStoreVerifier } from './appStore/appStoreVerifier.ts';
import { createGooglePlayVerifier, type GooglePlayConfiguration } from './googlePlay/googlePlayVerifier.ts';
import type { PurchaseVerifiers } from './purchaseVerifier.ts';

export interface BillingDependencies {
  purchaseVerifiers: PurchaseVerifiers;
  /** The only users whose sandbox purchases grant Pro. */
  sandboxAccountEmails: readonly string[];
}

/** A schema that takes a file path and outputs the parsed file. */
function createFileSchema<Output>(
  description: string,
  parseFile: (content: Buffer) => Output,
): z.ZodType<Output, string> {
  return z.string().transform((path, context) => {
    try {
      return parseFile(readFileSync(path));
    } catch {
      // The parser's message is omitted because it can quote a private key.
      context.addIssue(`Expected the path of ${description}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
});

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_PRIVATE_KEY_FILE: createFileSchema('an in-app purchase key (.p8)', createPrivateKey),
    APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
      'an X.509 certificate',
      (content) => new X509Certificate(content),
    ),
  })
  .transform((variables): AppStoreConfiguration => ({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY_FILE,
    rootCertificate: variables.APP_STORE_ROOT_CERTIFICATE_FILE,
  }));

const googlePlaySchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: z.string().regex(/^\w+(\.\w+)+$/, 'Expected an Android package name'),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('a service account key (.json)', (content) =>
      serviceAccountSchema.parse(JSON.parse(content.toString())),
    ),
  })
  .transform((variables): GooglePlayConfiguration => ({
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE.client_email,
    privateKey: variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE.private_key,
  }));

const sandboxSchema = z.object({
  SANDBOX_ACCOUNT_EMAILS: z.preprocess((emails: string) => emails.split(','), z.array(emailSchema)),
});

/** Returns undefined if no variable that starts with `prefix` has a value. A partial group is an error. */
function parseVariableGroup<Output>(
  environment: NodeJS.ProcessEnv,
  prefix: string,
  schema: z.ZodType<Output>,
): Output | undefined {
  const isConfigured = Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}

export function loadBillingDependencies(
  environment: NodeJS.ProcessEnv,
  fetchImplementation: typeof fetch = fetch,
): BillingDependencies {
  const appStore = parseVariableGroup(environment, 'APP_STORE_', appStoreSchema);
  const googlePlay = parseVariableGroup(environment, 'GOOGLE_PLAY_', googlePlaySchema);
  const sandbox = parseVariableGroup(environment, 'SANDBOX_ACCOUNT_EMAILS', sandboxSchema);
  return {
    purchaseVerifiers: {
      appStore: appStore && createAppStoreVerifier(appStore, fetchImplementation),
      googlePlay: googlePlay && createGooglePlayVerifier(googlePlay, fetchImplementation),
    },
    sandboxAccountEmails: sandbox?.SANDBOX_ACCOUNT_EMAILS ?? [],
  };
}
