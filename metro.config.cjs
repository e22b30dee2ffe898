const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default, plus the ids that let Sentry match a crash to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
