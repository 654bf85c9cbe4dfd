import { randomUUID } from 'node:crypto';
import { findScenario } from '@coach/catalog/public';
import { buildRouteUrl } from '@coach/domain/routeDefinition';
import { routes } from '@coach/domain/routes';
import { expect } from '@playwright/test';
import pg from 'pg';

const OPTION_NAMES = {
  warmup: /^Warm-up/,
  realistic: /^Realistic/,
  hard: /^Hard Mode/,
  text: /^Text/,
  voice: /^Voice/,
};

async function sendJson(method, url, body, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

/** The steps that browser tests share, through the app's screens or, for arranging state, through the API. */
export class AppDriver {
  #accessToken;

  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  /** Calls the API as the user of the last `signIn`. */
  request(route, parts = {}) {
    const headers = route.isPublic ? {} : { authorization: `Bearer ${this.#accessToken}` };
    return sendJson(route.method, this.server.apiUrl + buildRouteUrl(route, parts), parts.body, headers);
  }

  async queryDatabase(sql, parameters = []) {
    const client = new pg.Client(this.server.databaseUrl);
    await client.connect();
    try {
      return (await client.query(sql, parameters)).rows;
    } finally {
      await client.end();
    }
  }

  async getLatestEmail() {
    return (await sendJson('GET', `${this.server.controlUrl}/emails/latest`)).email;
  }

  async getFreeScenarioId() {
    return (await this.request(routes.getPracticeAccess)).rotation.originalScenarioId;
  }

  /** Plays and scores a session through the API, and returns the scoring result. */
  async completeSession(
    scenarioId,
    messages = ['Thanks for making time. I want to talk about this directly.'],
  ) {
    const params = { sessionId: randomUUID() };
    await this.request(routes.createSession, {
      body: { id: params.sessionId, scenarioId, difficulty: 'realistic', mode: 'text' },
    });
    let state = await this.request(routes.activateSession, { params });
    for (const text of messages) {
      const body = { messageId: randomUUID(), text, expectedVersion: state.session.version };
      ({ state } = await this.request(routes.sendMessage, { params, body }));
    }
    await this.request(routes.wrapUpSession, { params, body: {} });
    return this.request(routes.scoreSession, { params });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openSignIn() {
    await this.page.goto('/');
    await this.getButton('Accept').click();
  }

  /** Submits `email` on the Sign-in screen and returns the delivered message. */
  async requestSignInEmail(email) {
    await this.page.getByRole('textbox', { name: 'Email address' }).fill(email);
    await this.getButton('Email me a code').click();
    await expect(this.page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
    return this.getLatestEmail();
  }

  async enterCode(code) {
    await this.page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  }

  async expectPracticeScreen() {
    await expect(this.page.getByRole('heading', { name: /^What do you need/ })).toBeVisible();
  }

  /** Creates the account through the API, then signs in through the app. */
  async signIn({ tier = 'free', email = 'sam@example.com' } = {}) {
    const { challengeId, deviceSecret } = await this.request(routes.requestSignIn, { body: { email } });
    const { code } = await this.getLatestEmail();
    const { tokens, user } = await this.request(routes.redeemCode, {
      body: { challengeId, deviceSecret, code },
    });
    this.#accessToken = tokens.accessToken;
    if (tier === 'pro') await sendJson('POST', `${this.server.controlUrl}/pro`, { email, isPro: true });

    if (this.page.url() === 'about:blank') await this.openSignIn();
    await this.enterCode((await this.requestSignInEmail(email)).code);
    await this.expectPracticeScreen();
    return { email, userId: user.id };
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async openSetup(scenarioId) {
    await this.page.getByRole('button', { name: findScenario(scenarioId).title }).click();
    await expect(this.getButton('Start')).toBeVisible();
  }

  /** Goes from Practice to the Conversation screen. */
  async startSession(scenarioId, { difficulty, mode } = {}) {
    await this.openSetup(scenarioId);
    for (const option of [difficulty, mode].filter(Boolean)) {
      await this.page.getByRole('radio', { name: OPTION_NAMES[option] }).click();
    }
    await this.getButton('Start').click();
    await this.getButton('Skip to the conversation').click();
    await expect(this.getButton('Wrap up')).toBeVisible();
  }

  async useDevPanel(interact) {
    await this.getButton('Open dev panel').click();
    await interact(this.page.getByRole('complementary', { name: 'Dev panel' }));
    await this.getButton('Close dev panel').click();
  }
}
