import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DECLINE_WAIT_MS } from '../models/connection.js';
import { DAY_MS } from '../models/time.js';
import * as steps from './comradeSteps.js';

const anyMove = fc.record({
  name: fc.constantFrom('request', 'request', 'decline', ...Object.keys(steps)),
  pair: fc.constantFrom({ uid: 'aki', otherUid: 'ren' }, { uid: 'ren', otherUid: 'aki' }),
  daysLater: fc.nat(2),
});

test('whatever the pair do, a request is refused for just the 7 days after a decline', () => {
  fc.assert(
    fc.property(fc.array(anyMove, { minLength: 40, maxLength: 40 }), (moves) => {
      let now = Date.parse('2027-01-01');
      let connection = null;
      let waits = {};
      for (const { name, pair, daysLater } of moves) {
        now += daysLater * DAY_MS;
        const before = connection;
        const [error, after] = attempt(() => steps[name](before, { ...pair, now }));
        if (name === 'request' && (!before || before.status === 'declined')) {
          const until = waits[pair.uid];
          expect(error?.details).toEqual(
            now < until ? { code: 'declined-recently', until } : undefined,
          );
        } else if (error) expect(error.details).toEqual({ code: 'gone' });
        if (error || after === before) continue;

        connection = after;
        if (name === 'decline') waits[pair.otherUid] = now + DECLINE_WAIT_MS;
        if (after?.status === 'accepted') waits = {};
      }
    }),
    { numRuns: 300 },
  );
});

test("a repeated removal leaves the other player's new request alone", () => {
  const pending = steps.request(null, { uid: 'ren', otherUid: 'aki', now: 1 });
  expect(steps.remove(pending, { uid: 'aki', otherUid: 'ren', now: 2 })).toBe(pending);
});
