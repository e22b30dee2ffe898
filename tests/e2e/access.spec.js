import { AxeBuilder } from '@axe-core/playwright';
import en from '../../locales/en/index.js';
import { translatorFor } from '../../locales/index.js';
import { SIZE } from '../../theme/tokens.js';
import { expect, test } from './support/fixtures.js';
import { takeWalk, WALKS } from './support/scenes.js';

const LOOKS = [
  { locale: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { locale: 'ja', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
];

const UNFINISHED_TEXT = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-zA-Z]|{{|undefined|NaN`);

function smallTargets(least) {
  const controls = document.querySelectorAll(
    ':is([role=button], [role=link], [role=radio], [role=checkbox], [role=tab], input, textarea):not(#dev-handle)',
  );
  return [...controls]
    .filter(
      (control) =>
        control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < least,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

async function seriousViolations(page) {
  // An article's page is its publisher's.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const look of LOOKS) {
  test.describe(`${look.locale}, ${look.colorScheme}, ${look.viewport.width} wide`, () => {
    test.use(look);
    for (const [name, walk] of Object.entries(WALKS)) {
      test(`the ${name} screens pass axe, with large targets and finished text`, async ({
        phone,
      }) => {
        test.slow();
        const { page } = phone;
        async function inspect(screen) {
          expect.soft(await seriousViolations(page), screen).toEqual([]);
          expect.soft(await page.evaluate(smallTargets, SIZE.touch), screen).toEqual([]);
          expect.soft(await page.locator('body').innerText(), screen).not.toMatch(UNFINISHED_TEXT);
        }
        await takeWalk(walk, { phone, t: translatorFor(look.locale), inspect });
      });
    }
  });
}
