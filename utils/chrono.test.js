import { expect, test } from 'vitest';
import { energyWarning, muzzleEnergy } from './chrono.js';

test.each([
  [0.2, 90, 0.81, null],
  [0.2, 95, 0.9025, 'near'],
  [0.2, 98.9, 0.978121, 'near'],
  [0.2, 99, 0.9801, 'over'],
  [0.25, 90, 1.0125, 'over'],
  [0.4, 70, 0.98, 'over'],
])('%d g at %d m/s is %d J, with the warning %s', (bbWeightG, velocityMps, joules, warning) => {
  expect(muzzleEnergy({ bbWeightG, velocityMps })).toBeCloseTo(joules, 9);
  expect(energyWarning({ bbWeightG, velocityMps })).toBe(warning);
});
