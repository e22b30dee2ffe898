import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { translatorFor } from '../../locales/index.js';
import { APP_ORIGIN, LAUNCH_OPTIONS } from './support/browser.js';
import { Phone } from './support/Phone.js';
import { takeWalk, WALKS } from './support/scenes.js';
import startStack from './support/startStack.js';

// With no argument, retakes the pictures that the user guide shows. Each argument, such as
// ja-dark-320, instead puts every screen in that look under .local/screens/.

const { positionals: looks } = parseArgs({ allowPositionals: true });
const guide = looks.length === 0 && (await readFile('docs/user-guide.md', 'utf8'));

async function photograph(browser, look, walk) {
  const [locale, colorScheme, width] = look.split('-');
  const viewport = { width: Number(width), height: width === '320' ? 568 : 844 };
  const context = await browser.newContext({ baseURL: APP_ORIGIN, locale, colorScheme, viewport });
  const page = await context.newPage();
  async function inspect(name) {
    if (guide && !guide.includes(`images/${name}.png`)) return;
    const path = guide ? `docs/images/${name}.png` : `.local/screens/${look}/${name}.png`;
    await page.screenshot({ path, style: '#dev-handle { display: none }' });
  }
  await takeWalk(walk, { phone: new Phone(page), t: translatorFor(locale), inspect });
  await context.close();
}

const stopStack = await startStack();
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  for (const look of guide ? ['en-light-390'] : looks) {
    await Promise.all(Object.values(WALKS).map((walk) => photograph(browser, look, walk)));
  }
} finally {
  await browser.close();
  await stopStack();
}
