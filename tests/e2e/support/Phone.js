import { expect } from '@playwright/test';
import { buffer } from 'node:stream/consumers';
import { ports } from '../../support/ports.js';

const BACKEND = new RegExp(`:(${ports.auth}|${ports.firestore}|${ports.functions})/`);

/** One player's browser, driven by what is on screen. */
export class Phone {
  #errors = [];
  // Chromium's own line for any request that is refused or cut off.
  #allowedErrors = [/^Failed to load resource/];

  constructor(page) {
    this.page = page;
    page.on('pageerror', (error) => this.#errors.push(error.stack));
    page.on('console', (line) => line.type() === 'error' && this.#errors.push(line.text()));
  }

  /** For a test that breaks the phone on purpose, and so causes crash reports. */
  allowErrors(pattern) {
    this.#allowedErrors.push(pattern);
  }

  unexpectedErrors() {
    return this.#errors.filter(
      (text) => !this.#allowedErrors.some((pattern) => pattern.test(text)),
    );
  }

  role(role, name) {
    // A sheet is drawn last, over any control of the same name.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  button(name) {
    return this.role('button', name);
  }

  /** Text of the screen in front. Tabs that were visited earlier stay in the page. */
  text(text) {
    const inFront = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(inFront)
      .filter({ visible: true })
      .first();
  }

  tap(name, role = 'button') {
    return this.role(role, name).click();
  }

  fill(name, text) {
    return this.role('textbox', name).fill(text);
  }

  search(text) {
    return this.role('searchbox').fill(text);
  }

  sees(text) {
    return expect(this.text(text)).toBeVisible();
  }

  seesFigure(labelAndValue) {
    return expect(this.role('group', labelAndValue)).toBeVisible();
  }

  open(path) {
    return this.page.goto(path);
  }

  async holdKeyOf({ key }) {
    await this.page.evaluate((value) => localStorage.setItem('dev:deviceKey', value), key);
  }

  /** Signs in through the real button, with the key of a seeded player. */
  async signIn(player, path) {
    await this.open('/sign-in');
    await this.holdKeyOf(player);
    await this.tap(/^(Sign in|ログイン)$/);
    await this.reachesNews();
    if (path) await this.open(path);
  }

  async onboard(name) {
    await this.fill('Display name', name);
    await this.tap('Tokyo', 'checkbox');
    await this.tap('Save');
  }

  async signOut() {
    await this.open('/settings');
    await this.tap(/^(Sign out|ログアウト)$/);
    await this.reachesNews();
  }

  reachesNews() {
    return this.role('heading', /^(News|ニュース)$/).waitFor();
  }

  async inDevPanel(name, role = 'radio') {
    await this.tap('Dev panel');
    await this.tap(name, role);
    await this.tap('Dev panel');
  }

  async addGame(result, kills, deaths) {
    await this.tap(`Kills ${kills}`, 'radio');
    await this.tap(`Deaths ${deaths}`, 'radio');
    await this.tap(result);
  }

  /** The network stays up, as on a weak signal, but the backend is gone, or `hangs`. */
  loseBackend({ hangs = false } = {}) {
    return this.page.route(BACKEND, (route) => hangs || route.abort());
  }

  regainBackend() {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  stored() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  /** Waits until a list that holds `text` has reached the phone's storage. */
  hasCached(list, text) {
    return expect.poll(async () => (await this.stored())[`cache:${list}`] ?? '').toContain(text);
  }

  async download(button) {
    const [file] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return buffer(await file.createReadStream());
  }
}
