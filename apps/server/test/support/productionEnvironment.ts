import { randomBytes } from 'node:crypto';

export function createProductionEnvironment(overrides = {}) {
  return {
    DATABASE_URL: 'postgres://coach@database.invalid/coach',
    AUTH_SECRET: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'https://coach.example.com',
    SMTP_URL: 'smtps://mail.invalid',
    MAIL_FROM: 'coach@example.com',
    ...overrides,
  };
}
