import expoPreset from 'jest-expo/jest-preset.js';

// Packages that ship only ES modules, which Metro compiles and Jest has to be told to.
const ES_MODULES = ['@?firebase', '@date-fns', 'd3-', 'internmap'];

const [packagesLeftAlone, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/nativeModules.js'],
  // The source that Metro picks. In the package's compiled copy, Babel cannot find the worklets.
  moduleNameMapper: {
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    packagesLeftAlone.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ...otherPatterns,
  ],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
