import { expect, it } from 'vitest';
import { readSettings, settingsSchema } from './settings.ts';

const complete = {
  DATABASE_URL: 'postgres://localhost/triplicate',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'forms@example.test',
  PUBLIC_URL: 'https://forms.example.test/',
  MEDIA_DIR: 'media',
};

it.each(Object.keys(complete))('names %s when it is missing', (name) => {
  expect(() => readSettings(settingsSchema, { ...complete, [name]: undefined })).toThrow(
    `${name} is not set.`,
  );
});

it('refuses a secret that is short enough to guess', () => {
  expect(() => readSettings(settingsSchema, { ...complete, JWT_SECRET: 'secret' })).toThrow(
    'at least 32',
  );
});
