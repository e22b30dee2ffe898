import { initializeApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { anyone } from '../accounts/access.js';
import { callable } from './callable.js';

vi.mock('firebase-functions/logger');
initializeApp({ projectId: 'demo-unconnected' });

const call = (definition, { data, headers = {} }) =>
  callable({ admit: anyone, ...definition }).run({
    data,
    rawRequest: { headers, socket: { remoteAddress: '192.0.2.1' } },
  });

test('an unforeseen fault is logged without secrets, and answered with a code', async () => {
  const input = { key: z.string(), code: z.string(), lat: z.number(), lng: z.number() };
  const data = { key: 'c0ffee', code: 'K7QX', lat: 35.78, lng: 140.18 };
  const run = (_, values) => Promise.reject(new Error(`Broke on ${Object.values(values)}`));

  await expect(call({ input, run }, { data })).rejects.toMatchObject({
    message: 'unexpected',
    details: { code: 'unexpected' },
  });
  expect(logger.error.mock.calls).toEqual([
    [expect.stringContaining('Broke on <key>,<code>,<lat>,<lng>')],
  ]);
});

test("the caller's address is the last one forwarded, which they cannot choose", async () => {
  const run = ({ address }) => address;
  const headers = { 'x-forwarded-for': '198.51.100.9, 203.0.113.7' };
  expect(await call({ run }, { headers })).toBe('203.0.113.7');
  expect(await call({ run }, {})).toBe('192.0.2.1');
});
