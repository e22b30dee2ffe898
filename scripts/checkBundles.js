import { execa } from 'execa';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

// Exports the production bundles, which also catches imports that only a browser accepts, and
// fails if either holds a file from dev/.

const FOLDER = '.local/release';
const PLATFORMS = ['ios', 'android'];

await execa({
  preferLocal: true,
  stderr: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
})`expo export --source-maps --no-bytecode --output-dir ${FOLDER}`;

for (const platform of PLATFORMS) {
  const bundles = path.join(FOLDER, '_expo/static/js', platform);
  const map = (await readdir(bundles)).find((file) => file.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(bundles, map), 'utf8'));
  if (!sources.includes('/App.js'))
    throw new Error(`The ${platform} source map does not name files as expected.`);

  const fromDev = sources.filter((source) => source.startsWith('/dev/'));
  if (fromDev.length > 0) throw new Error(`The ${platform} bundle holds ${fromDev.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
