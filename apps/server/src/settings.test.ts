import { expect, test } from 'vitest';
import { readSettings, serverSettings } from './settings';

const complete = {
  DATABASE_URL: 'postgres://localhost/school',
  SECRET: 'f'.repeat(32),
  PUBLIC_URL: 'https://learn.example.org/',
  SMTP_URL: 'smtp://mail.example.org:587',
  MAIL_FROM: 'School <office@example.org>',
  FILES_DIR: '/var/lib/school',
};

test('the server listens on loopback unless told otherwise', () => {
  expect(readSettings(serverSettings, complete)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    PUBLIC_URL: 'https://learn.example.org',
  });
});

test('a bucket takes the place of the folder, and needs its keys', () => {
  const bucket = { ...complete, FILES_DIR: undefined, S3_URL: 'https://files.example.org/media' };
  expect(() => readSettings(serverSettings, bucket)).toThrow(/^Set S3_.*\nSet S3_[^\n]*$/);
});

test.each(Object.keys(complete))('%s has no default', (name) => {
  expect(() => readSettings(serverSettings, { ...complete, [name]: undefined })).toThrow(
    `Set ${name} to`,
  );
});

test.each([
  ['SECRET', 'hunter2'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'https://example.org/school'],
  ['SMTP_URL', 'name:hunter2@mail.example.org'],
])('a wrong %s is named, and its value is not printed', (name, value) => {
  const read = () => readSettings(serverSettings, { ...complete, [name]: value });
  expect(read).toThrow(`Set ${name} to`);
  expect(read).not.toThrow(value);
});
