import path from 'node:path';

export default ({ projectRoot }) => ({
  name: 'Sabacho',
  slug: 'sabacho-dev',
  scheme: 'sabacho',
  version: '1.0.0-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { favicon: path.join(projectRoot, '../assets/icon.png') },
});
