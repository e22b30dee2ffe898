import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { db, newPlayer } from '../support/admin.js';
import { expect, test } from './support/fixtures.js';

async function pickPhoto(phone, button, shade) {
  const photo = new PNG({ width: 900, height: 600 });
  photo.data.fill(Buffer.from([shade, 120, 60, 255]));
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(photo),
  });
}

const avatar = (phone) =>
  phone.page.locator('img[src^="data:image/jpeg"]').filter({ visible: true }).first();
const storedProfile = async ({ uid }) => (await db.doc(`profiles/${uid}`).get()).data();

test('a full profile built by one player is read by a newcomer through the card’s QR code', async ({
  phone,
  newPhone,
}) => {
  await phone.signIn(await newPlayer(), '/me');
  await phone.tap('Edit profile');
  await pickPhoto(phone, 'Choose photo', 30);
  await expect(avatar(phone)).toHaveJSProperty('naturalHeight', 256);
  await phone.fill('Display name', '𠮷田🎯');
  await phone.fill('About you (optional)', 'Weekends in Chiba');
  for (const level of ['Stamina 4', 'Shooting 5', 'Teamwork 3']) await phone.tap(level, 'radio');
  await phone.sees('I play every game');
  await phone.tap('Sniper', 'checkbox');
  await phone.fill('Your own tag', 'Night owl');
  await phone.tap('Chiba', 'checkbox');
  await phone.tap('Save');

  await phone.sees('Profile saved');
  await phone.tap(/^Equipment/);
  await phone.tap('Add equipment');
  await phone.fill('Name', 'vsr10');
  await phone.tap(/^VSR-10 G-Spec/);
  await phone.fill('BB weight (g)', '０．２０');
  await phone.fill('Velocity (m/s)', '100');
  await phone.sees('At or over the 0.98 J limit');
  await phone.fill('Velocity (m/s)', '90');
  await phone.tap('Save');
  await phone.sees('Equipment saved');

  await phone.open('/me/card');
  await phone.sees('VSR-10 G-Spec');
  const card = PNG.sync.read(await phone.download('Share as image'));
  const link = jsQR(card.data, card.width, card.height).data;

  const reader = await newPhone();
  await reader.open(link);
  await reader.tap('Sign in');
  await reader.onboard('Reader');
  for (const text of [
    '𠮷田🎯',
    'Chiba, Tokyo',
    'Sniper',
    'Weekends in Chiba',
    'Night owl',
    /^Main · 0.20\sg · 90\sm\/s · 0.81\sJ$/,
  ]) {
    await reader.sees(text);
  }
  await expect(
    reader.role('img', 'Stamina 4, Shooting 5, Teamwork 3, Strategy Unrated'),
  ).toBeVisible();
  await expect(avatar(reader)).toBeVisible();
  await reader.tap(/^VSR-10 G-Spec/);
  await reader.sees('Tokyo Marui');
});

test('acceptance 10: liking twice raises likeCount by one and then restores it', async ({
  phone,
}) => {
  const liked = await newPlayer();
  const likeCount = async () => (await storedProfile(liked)).likeCount ?? 0;
  await phone.signIn(await newPlayer(), `/players/${liked.uid}`);
  await phone.tap('Like (0)', 'checkbox');
  await expect.poll(likeCount).toBe(1);
  await phone.tap('Like (1)', 'checkbox');
  await expect.poll(likeCount).toBe(0);

  await test.step('and a Like that fails is rolled back', async () => {
    await phone.loseBackend();
    await phone.tap('Like (0)', 'checkbox');
    await phone.sees('Offline — try again');
    await expect(phone.role('checkbox', 'Like (0)')).not.toBeChecked();
  });
});

test('the profile form names its faults, asks before leaving, and keeps what a failed save held', async ({
  phone,
}) => {
  const player = await newPlayer();
  await phone.signIn(player, '/me/edit');
  await phone.fill('Display name', ' \u3000');
  await phone.tap('Save');
  await phone.sees('This is required.');
  await phone.fill('Display name', '🎯'.repeat(16));
  await phone.sees(/^Use 30 characters or fewer/);
  await phone.fill('Display name', '🎯'.repeat(15));

  await phone.tap('Back');
  await phone.sees('Discard your changes?');
  await phone.tap('Cancel');
  await phone.loseBackend();
  await phone.tap('Save');
  await phone.sees('Offline — try again');

  await db.doc(`profiles/${player.uid}`).update({ likeCount: 1 });
  await phone.regainBackend();
  await phone.tap('Save');
  await phone.sees('Profile saved');
  expect(await storedProfile(player)).toMatchObject({ displayName: '🎯'.repeat(15), likeCount: 1 });
});

test('a failed upload keeps the old picture and can be retried; a picture can be removed', async ({
  phone,
}) => {
  const player = await newPlayer();
  await phone.signIn(player, '/me/edit');
  await pickPhoto(phone, 'Choose photo', 30);
  const oldPicture = await avatar(phone).getAttribute('src');

  await phone.inDevPanel('Fake, fails');
  await pickPhoto(phone, 'Change photo', 220);
  await phone.sees('The photo could not be changed. Please try again.');
  await expect(avatar(phone)).toHaveAttribute('src', oldPicture);
  await phone.inDevPanel('Firestore');
  await phone.tap('Retry');
  await expect(avatar(phone)).not.toHaveAttribute('src', oldPicture);

  await phone.tap('Remove photo');
  await expect(phone.button('Choose photo')).toBeEnabled();
  expect((await db.doc(`avatars/${player.uid}`).get()).exists).toBe(false);
});
