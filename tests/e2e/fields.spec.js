import { starterRows } from '../../dev/seed/catalogue.js';
import { fieldPins } from '../../utils/fields.js';
import { newPlayer } from '../support/admin.js';
import { starterField, storedFor } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 2: Osaka fields come before all others for an Osaka player', async ({ phone }) => {
  const inOsaka = (await starterRows('fields')).filter(({ prefecture }) => prefecture === '27');
  await phone.page.setViewportSize({ width: 390, height: 1800 });
  await phone.signIn(await newPlayer({ regions: ['27'] }));
  await phone.tap('Fields', 'tab');
  await phone.sees('Elsewhere');
  const places = await phone.page.getByText(/^(Osaka|Hokkaido)( ·|$)/).allTextContents();
  expect(places.map((place) => place.split(' ')[0]).slice(0, inOsaka.length + 1)).toEqual([
    ...inOsaka.map(() => 'Osaka'),
    'Hokkaido',
  ]);
});

test('filters narrow the list, and a field of both kinds matches either', async ({ phone }) => {
  await phone.open('/fields');
  await phone.tap(/^Prefecture/);
  await phone.tap('Tochigi', 'radio');
  await phone.tap('Outdoor', 'checkbox');
  await phone.sees('BE FORESTER');
  await phone.sees('F2PLANT');
  await phone.tap('Indoor', 'checkbox');
  await expect(phone.text('BE FORESTER')).toBeHidden();
  await phone.sees('F2PLANT');
});

test('a pin that several fields share offers each of them', async ({ phone }) => {
  const { fields } = fieldPins(await starterRows('fields')).find((pin) => pin.fields.length > 1);
  await phone.open('/fields');
  await phone.tap('Show map');
  // At this zoom other pins lie on top of it.
  await phone.page.getByRole('button', { name: fields[0].name }).dispatchEvent('click');
  await phone.role('dialog').getByText(fields[1].name, { exact: true }).click();
  await expect(phone.role('heading', fields[1].name)).toBeVisible();
});

test('an inquiry needs a name, survives going offline, and is stored once', async ({ phone }) => {
  const player = await newPlayer();
  await phone.signIn(player, '/fields');
  await phone.tap('Missing field?');
  await phone.tap('Send');
  await phone.sees('This is required.');
  await phone.fill('Field name', 'Cedar Ridge');
  await phone.tap(/^Prefecture/);
  await phone.tap('Iwate', 'radio');
  await phone.loseBackend();
  await phone.tap('Send');
  await phone.sees('Offline — try again');
  await phone.regainBackend();
  await phone.tap('Send');
  await phone.sees('Thank you. Your inquiry has been sent.');
  const inquiries = await storedFor(player, 'inquiries');
  expect(inquiries).toMatchObject([{ fieldName: 'Cedar Ridge', prefecture: '03', status: 'open' }]);
  expect(inquiries[0]).not.toHaveProperty('lat');
});

test('a player at a field with no position can send theirs, with consent', async ({ phone }) => {
  const [player, field, standingAt] = await Promise.all([
    newPlayer(),
    starterField('ARIAKE BASE'),
    starterField(),
  ]);
  await phone.signIn(player, `/fields/${field.id}`);
  await phone.tap('I am at this field');
  await phone.tap('Send');
  await phone.sees(/^Send your position, or say/);
  await phone.tap(/^Send my current position/, 'checkbox');
  await phone.tap('Send');
  await phone.sees('Thank you. Your inquiry has been sent.');
  expect(await storedFor(player, 'inquiries')).toMatchObject([
    { fieldId: field.id, lat: standingAt.lat, lng: standingAt.lng },
  ]);
});

test('guns are filtered and found in either script, and an unknown figure is a dash', async ({
  phone,
}) => {
  await phone.open('/guns');
  await phone.tap(/^Maker/);
  await phone.tap('Tokyo Marui', 'radio');
  await phone.search('ｇすぺっく');
  await phone.tap(/^Type/);
  await phone.tap('Pistol', 'radio');
  await phone.sees('No guns match');
  await phone.tap(/^Type/);
  await phone.tap('Rifle', 'radio');
  await phone.tap(/^VSR-10 G-Spec/);
  await phone.sees('Spring');
  await phone.sees('—');
});
