/** Preset device keys. They sign in through the real function, like any other key. */
export const TEST_LOGINS = {
  veteran: { key: 'a1'.repeat(32), uid: 'sampleVeteran' },
  second: { key: 'b2'.repeat(32), uid: 'sampleSecond' },
};
