import { expect, test } from 'vitest';
import { activeGuns } from './equipment.js';

test('the Match Log is offered the guns still carried, the main one first', () => {
  const equipment = [
    { id: 'vsr', category: 'gun' },
    { id: 'vest', category: 'gear' },
    { id: 'old', category: 'gun', retired: true },
    { id: 'm4', category: 'gun', main: true },
    { id: 'ak', category: 'gun' },
  ];
  expect(activeGuns(equipment).map(({ id }) => id)).toEqual(['m4', 'vsr', 'ak']);
});
