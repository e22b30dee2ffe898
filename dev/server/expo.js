import { delay } from 'es-toolkit';
import { execa } from 'execa';
import { LOCAL_ONLY_ENV, ROOT } from './environment.js';

const expo = (env) => execa({ cwd: ROOT, preferLocal: true, env: { ...LOCAL_ONLY_ENV, ...env } });

/** Builds the dev entry for a browser into `folder`, as it would be shipped: minified, without dev checks. */
export const exportDevEntry = (folder) =>
  expo()`expo export --platform web --output-dir ${folder} dev`;

/** Serves the dev entry with reloading. `ready` resolves once the browser's bundle has been built. */
export function serveDevEntry({ port, lanAddress }) {
  const server = expo({ BROWSER: 'none', REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress })({
    stdin: 'ignore',
    // A phone's logs arrive here. A browser has its own console, and Expo would print a second address.
    stdout: lanAddress ? 'inherit' : 'ignore',
    stderr: 'inherit',
    reject: false,
  })`expo start dev --port ${port} ${lanAddress ? '--go' : '--localhost'}`;

  async function buildBundle() {
    const origin = `http://localhost:${port}`;
    let page;
    while (!(page = await fetch(origin).catch(() => null))) {
      if (server.exitCode !== null || server.killed)
        throw new Error('Expo stopped before it served the app.');
      await delay(250);
    }
    const [, bundle] = /<script src="([^"]+)"/.exec(await page.text());
    await (await fetch(origin + bundle)).arrayBuffer();
  }

  return {
    ready: buildBundle(),
    ended: server,
    async stop() {
      server.kill();
      await server;
    },
  };
}
