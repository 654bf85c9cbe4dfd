import { expect, test } from 'vitest';
import { loadConfiguration } from '../src/configuration.ts';
import { createProductionEnvironment } from './support/productionEnvironment.ts';

const loadSettings = (overrides) => loadConfiguration(createProductionEnvironment(overrides)).settings;

test('names every missing variable at once', () => {
  expect(() => loadConfiguration({ AUTH_SECRET: '' })).toThrow(
    /DATABASE_URL: Required.*AUTH_SECRET: Required.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s,
  );
});

test.each([
  ['AUTH_SECRET', 'Zx81-too-short'],
  ['AUTH_SECRET', `${'a'.repeat(40)}b`],
  ['AUTH_SECRET', 'change-me-123'.repeat(3)],
  ['PUBLIC_URL', 'http://coach.example.com'],
  ['PUBLIC_URL', 'coach.example.com'],
  ['PUBLIC_URL', 'https://example.com/coach'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'smtp://coach:100%@mail.invalid'],
  ['DATABASE_URL', 'mysql://coach:password@localhost/coach'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '10.0.0.1, everyone'],
])('refuses %s=%s, naming the variable and not its value', (name, value) => {
  expect(() => loadSettings({ [name]: value })).toThrow(`${name}: `);
  expect(() => loadSettings({ [name]: value })).not.toThrow(value);
});

test('trusts no proxy and no origin unless configured to', () => {
  expect(loadSettings({ TRUSTED_PROXIES: '' })).toMatchObject({ trustedProxies: [], corsOrigins: [] });
  expect(loadSettings({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});
