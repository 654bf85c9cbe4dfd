import { findScenario } from '@coach/catalog/public';
import type { ReceivedEmail } from '@coach/dev-server/inbox';
import type { DevServer } from '@coach/dev-server/startDevServer';
import type { Difficulty } from '@coach/domain/difficulty';
import type { ScoringResult } from '@coach/domain/followUp';
import { routes } from '@coach/domain/routes';
import type { Mode } from '@coach/domain/session';
import { runWithClient } from '@coach/server/database/database';
import type { Locator, Page } from '@playwright/test';
import type pg from 'pg';
import { type CallRoute, createApiClient } from '../harness/apiClient.ts';
import { completeSession } from '../harness/sessionSteps.ts';

const OPTION_NAMES = {
  warmup: /^Warm-up/,
  realistic: /^Realistic/,
  hard: /^Hard Mode/,
  text: /^Text/,
  voice: /^Voice/,
};

interface SessionOptions {
  difficulty?: Difficulty;
  mode?: Mode;
}

type SignInEmail = ReceivedEmail & { code: string };
type ServerAddresses = Pick<DevServer, 'apiUrl' | 'controlUrl' | 'databaseUrl'>;

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Your reply' });
}

/** The steps that browser tests and the benchmark share, through the screens or, to arrange state, the API. */
export class AppDriver {
  readonly page: Page;
  readonly server: ServerAddresses;
  #accessToken?: string;

  constructor(page: Page, server: ServerAddresses) {
    this.page = page;
    this.server = server;
  }

  /** Calls the API as the user of the last `signIn`. */
  request: CallRoute = (route, parts) => createApiClient(this.server.apiUrl, this.#accessToken)(route, parts);

  async #callControlApi(path: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(this.server.controlUrl + path, init);
    if (!response.ok) throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
    return response;
  }

  async queryDatabase(sql: string, parameters: unknown[] = []): Promise<pg.QueryResultRow[]> {
    return runWithClient(
      this.server.databaseUrl,
      async (client) => (await client.query<pg.QueryResultRow>(sql, parameters)).rows,
    );
  }

  async getLatestEmail(): Promise<SignInEmail> {
    const response = await this.#callControlApi('/emails/latest');
    return ((await response.json()) as { email: SignInEmail }).email;
  }

  async getFreeScenarioId(): Promise<string> {
    return (await this.request(routes.getPracticeAccess)).rotation.originalScenarioId;
  }

  /** Plays and scores a session through the API, and returns the scoring result. */
  completeSession(
    scenarioId: string,
    messages = ['Thanks for making time. I want to talk about this directly.'],
  ): Promise<ScoringResult> {
    return completeSession(this.request, scenarioId, messages);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openSignIn(): Promise<void> {
    await this.page.goto('/');
    await this.getButton('Accept').click();
  }

  /** Submits `email` on the Sign-in screen and returns the delivered message. */
  async requestSignInEmail(email: string): Promise<SignInEmail> {
    await this.page.getByRole('textbox', { name: 'Email address' }).fill(email);
    await this.getButton('Email me a code').click();
    await this.page.getByRole('heading', { name: 'Check your email' }).waitFor();
    return this.getLatestEmail();
  }

  async enterCode(code: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  }

  async expectPracticeScreen(): Promise<void> {
    await this.page.getByRole('heading', { name: /^What do you need/ }).waitFor();
  }

  /** Creates the account through the API, then signs in through the app. */
  async signIn({ tier = 'free', email = 'sam@example.com' } = {}): Promise<{
    email: string;
    userId: string;
  }> {
    const { challengeId, deviceSecret } = await this.request(routes.requestSignIn, { body: { email } });
    const { code } = await this.getLatestEmail();
    const { tokens, user } = await this.request(routes.redeemCode, {
      body: { challengeId, deviceSecret, code },
    });
    this.#accessToken = tokens.accessToken;
    if (tier === 'pro') {
      await this.#callControlApi('/pro', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email, isPro: true }),
      });
    }

    if (this.page.url() === 'about:blank') await this.openSignIn();
    await this.enterCode((await this.requestSignInEmail(email)).code);
    await this.expectPracticeScreen();
    return { email, userId: user.id };
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async openSetup(scenarioId: string): Promise<void> {
    const scenario = findScenario(scenarioId);
    if (!scenario) throw new Error(`Unknown scenarioId "${scenarioId}"`);
    await this.page.getByRole('button', { name: scenario.title }).click();
    await this.getButton('Start').waitFor();
  }

  /** Goes from Practice to the Conversation screen. */
  async startSession(scenarioId: string, { difficulty, mode }: SessionOptions = {}): Promise<void> {
    await this.openSetup(scenarioId);
    for (const option of [difficulty, mode].filter((value) => value !== undefined)) {
      await this.page.getByRole('radio', { name: OPTION_NAMES[option] }).click();
    }
    await this.getButton('Start').click();
    await this.getButton('Skip to the conversation').click();
    await this.getButton('Wrap up').waitFor();
  }

  async useDevPanel(interact: (panel: Locator) => Promise<void>): Promise<void> {
    await this.getButton('Open dev panel').click();
    await interact(this.page.getByRole('complementary', { name: 'Dev panel' }));
    await this.getButton('Close dev panel').click();
  }
}
