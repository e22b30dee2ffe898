export default {
  workspaces: {
    '.': {
      entry: ['bench/run.js', 'dev/index.js', 'dev/app.config.js', '**/*.config.cjs'],
      ignoreBinaries: ['firebase'],
      ignoreDependencies: [
        // Gesture handler's swipeable rows load it.
        'react-native-reanimated',
        // Holds Vitest to a release that installs on Node 20.
        'vite',
        // These come with Jest and the functions workspace, and must be those same copies.
        'babel-jest',
        'firebase-functions',
        // Knip expects it in every Expo app. There are no over-the-air updates here.
        'expo-updates',
      ],
    },
  },
};
