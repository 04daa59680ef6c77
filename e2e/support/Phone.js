import { expect } from '@playwright/test';
import { PASSWORD } from '../../dev/demo/seeder.js';
import { readWebFile } from '../../scripts/webApp.js';
import { DOUBLE_TAP } from '../../src/components/atoms/doubleTap.js';
import { workingSetOf } from '../../src/repositories/workingSet.js';
import { keyOf } from '../../src/sync/copy/querySpec.js';
import { addresses } from '../../test/support/addresses.js';
import { addLag } from './lag.js';

const APP_URL = addresses.urlOf('app');

// What the browser itself prints when a request is refused or the link is cut.
const NETWORK_NOISE = /^Failed to load resource/;

const isServer = (url) => url.origin !== APP_URL && url.protocol === 'http:';
const named = (name) => ({ name, exact: true });

const noteTaps = () =>
  addEventListener('mouseup', ({ x, y }) => (globalThis.lastTap = { x, y }), { capture: true });

// Chromium gives a page its network back for the moment in which it is replaced.
const sendNothingMore = () => {
  globalThis.fetch = () => new Promise(() => {});
  XMLHttpRequest.prototype.send = () => {};
};

// A control that is still out of view could end up anywhere.
const mayBeUnderFinger = (control, reach) => {
  const { lastTap } = globalThis;
  if (!lastTap) return false;
  const { left, top, width, height } = control.getBoundingClientRect();
  const [x, y] = [left + width / 2, top + height / 2];
  const isInView = control.contains(document.elementFromPoint(x, y));
  return !isInView || Math.hypot(x - lastTap.x, y - lastTap.y) < reach + 2;
};

const readAndScroll = (list) => {
  const rows = [...list.querySelectorAll('[data-testid=row]')].map(({ id }) => id);
  const top = list.scrollTop;
  list.scrollTop += list.clientHeight;
  return { rows, hasMore: list.scrollTop !== top || !!list.querySelector('[role=progressbar]') };
};

const unstoredAmong = (names) =>
  names.filter((name) => !Object.keys(localStorage).some((key) => key.endsWith(name)));

/** One phone, driven as its user would drive it. */
export class Phone {
  errors = [];
  taps = 0;
  #tappedAt = -Infinity;
  #hasSignal = true;

  static async open(browser, { switches, ...options } = {}) {
    const context = await browser.newContext({
      baseURL: APP_URL,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/Chicago',
      ...options,
    });
    await context.grantPermissions([
      'local-network-access',
      ...(options.geolocation ? ['geolocation'] : []),
    ]);
    await context.addInitScript(
      (initial) => {
        if (window === window.top && location.protocol === 'http:')
          localStorage['dev-switches'] ??= JSON.stringify(initial);
      },
      { hidePanel: true, pushPermission: 'denied', ...switches },
    );
    await context.addInitScript(noteTaps);
    if (process.env.TEST_LAG) await context.addInitScript(addLag, Number(process.env.TEST_LAG));
    return new this(await context.newPage());
  }

  constructor(page) {
    this.page = page;
    this.context = page.context();
    page.on('pageerror', (error) => this.errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
        this.errors.push(message.text());
    });
  }

  // Screens further down the stack, and other tabs, stay in the page.
  #inFront(locator) {
    return locator.and(this.page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
  }

  text = (words) => this.#inFront(this.page.getByText(words, { exact: true })).first();
  all = (testId) => this.#inFront(this.page.getByTestId(testId));
  rows = () => this.all('row');
  row = (words) => this.rows().filter({ hasText: words });
  control = (role, name) => this.page.getByRole(role, named(name)).last();
  button = (name) => this.control('button', name);
  field = (label) =>
    this.#inFront(this.page.getByLabel(label, { exact: true }))
      .and(this.page.locator('input, textarea'))
      .last();
  sheet = () => this.page.getByRole('dialog');

  sees = (words) => expect(this.text(words)).toBeVisible();
  doesNotSee = (words) => expect(this.text(words)).toHaveCount(0);

  /** One deliberate tap. It pauses only where it would be the second half of a double tap. */
  async press(locator) {
    const pause = () => this.#tappedAt + DOUBLE_TAP.span - performance.now();
    if (pause() > 0 && (await locator.evaluate(mayBeUnderFinger, DOUBLE_TAP.reach)))
      await this.page.waitForTimeout(Math.max(0, pause()));
    await this.touch(locator);
    this.taps += 1;
    this.#tappedAt = performance.now();
  }

  async touch(locator) {
    await locator.click();
  }

  /**
   * Taps one spot twice, and `meanwhile` waits for what the first tap brings there. The taps carry
   * times 300 ms apart, as a finger's do however slowly the phone draws.
   */
  async doubleTap(locator, meanwhile) {
    await this.page.waitForTimeout(DOUBLE_TAP.span);
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const spot = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
    const input = await this.context.newCDPSession(this.page);
    const tapAt = async (time) => {
      for (const type of ['mousePressed', 'mouseReleased'])
        await input.send('Input.dispatchMouseEvent', { type, ...spot, timestamp: time / 1000 });
    };
    const [first, gap] = [Date.now(), 300];
    await tapAt(first);
    await Promise.all([meanwhile?.(), this.page.waitForTimeout(gap)]);
    await tapAt(first + gap);
    await this.page.waitForTimeout(DOUBLE_TAP.span);
  }

  tap = (name) => this.press(this.button(name));
  tapText = (words) => this.press(this.text(words));
  choose = (name) => this.press(this.control('radio', name));
  toggle = (name) => this.press(this.control('switch', new RegExp(`^${name}`)));
  tick = (name) => this.press(this.control('checkbox', new RegExp(`^${name}`)));
  openTab = (name) => this.press(this.control('tab', new RegExp(`^${name}`)));
  type = (label, words) => this.field(label).fill(words);
  back = () => this.tap('Back');
  confirm = (name) => this.press(this.sheet().getByRole('button', named(name)));

  async swipe(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.move(x + width * 0.25, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * 0.9, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Scrolls a list to its very end, and expects `count` different rows to go by. */
  async scrollsThrough(count, message) {
    const list = this.all('list');
    // Until then it shows what the phone happens to hold, and the rest may come in above.
    await expect(list).toHaveAttribute('aria-busy', 'false');
    const seen = new Set();
    let idleSteps = 0;
    const step = async () => {
      const before = seen.size;
      const { rows, hasMore } = await list.evaluate(readAndScroll);
      rows.forEach((row) => seen.add(row));
      idleSteps = hasMore || seen.size > before ? 0 : idleSteps + 1;
      return { rows: seen.size, isAtEnd: idleSteps >= 3 };
    };
    await expect.poll(step, { message, intervals: [60] }).toEqual({ rows: count, isAtEnd: true });
  }

  async pick(label, option) {
    await this.tap(new RegExp(`^${label}`));
    await this.choose(new RegExp(`^${option}`));
  }

  async openFromMore(name) {
    await this.openTab('More');
    await this.tapText(name);
  }

  /** `day` is a calendar date. It is typed, because the picker's months scroll out of the page. */
  async pickDay(label, day) {
    const [year, month, date] = day.split('-');
    await this.tap(new RegExp(`^${label}`));
    await this.tap('Type in date');
    await this.sheet().getByRole('textbox').fill(`${month}/${date}/${year}`);
    await this.tap('OK');
  }

  async pickTime(label, hour, half) {
    await this.tap(new RegExp(`^${label}`));
    await this.tap('Type the time');
    const toggle = this.sheet().getByRole('button', named(half));
    if (await toggle.isEnabled()) await this.press(toggle);
    const hours = this.sheet().getByRole('textbox').first();
    await hours.focus();
    await hours.fill(String(hour));
    await this.tap('OK');
  }

  /** Taps a button that opens the camera or a picker. Handing over the files counts as the shutter. */
  async giveFiles(name, ...files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(name);
    this.taps += 1;
    await (await chooser).setFiles(files);
  }

  async submitSignIn({ email, username }, password = PASSWORD) {
    if (this.page.url() === 'about:blank') await this.page.goto('/');
    await this.type(/^(E-mail or username|Correo o usuario)$/, email ?? username);
    await this.type(/^(Password|Contraseña)$/, password);
    await this.tap(/^(Sign in|Entrar)$/);
  }

  async signIn(person) {
    await this.submitSignIn(person);
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async signOut(confirmation = 'Sign out') {
    await this.openFromMore('Profile');
    // While a change is still on its way, the question is another one.
    await expect(async () => {
      if (await this.sheet().isVisible()) await this.confirm('Close');
      await this.tap('Sign out');
      await expect(this.sheet().getByRole('button', named(confirmation))).toBeVisible({
        timeout: 2000,
      });
    }).toPass({ timeout: 30_000 });
    await this.confirm(confirmation);
    await expect(this.button('Sign in')).toBeVisible();
  }

  /** Starts the app afresh at a link. A phone has its code with it, so this works with no signal. */
  async launch(path = new URL(this.page.url()).pathname) {
    const ownFiles = (url) => url.origin === APP_URL;
    if (!this.#hasSignal) {
      await this.context.route(ownFiles, async (route) =>
        route.fulfill(await readWebFile(addresses, route.request().url())),
      );
    }
    await this.page.evaluate(sendNothingMore);
    await this.page.goto(path);
  }

  #setSignal(hasSignal) {
    this.#hasSignal = hasSignal;
    return this.context.setOffline(!hasSignal);
  }

  loseSignal = () => this.#setSignal(false);
  regainSignal = () => this.#setSignal(true);

  /** Keeps the bars, but hands every request for the server to `handle`. */
  spoilLink = (handle) => this.context.route(isServer, handle);
  mendLink = () => this.context.unroute(isServer);

  setSwitches = (switches) =>
    this.page.evaluate((patch) => globalThis.standIns.switches.set(patch), switches);

  stored = () => this.page.evaluate(() => JSON.stringify({ ...localStorage }));

  filesOnDisk = () =>
    this.page.evaluate(async () =>
      (await (await caches.open('disk')).keys()).map(({ url }) => new URL(url).pathname),
    );

  hasStored = (words) => expect.poll(this.stored).toContain(words);

  /** Waits for what a sign-in brings unasked: its user's own lists, and the directories. */
  async hasStoredWorkingSet() {
    const user = await this.page.evaluate(() => JSON.parse(localStorage.session));
    const specs = Object.values(workingSetOf(user).planAt(Date.now())).flat();
    const lacking = () => this.page.evaluate(unstoredAmong, specs.map(keyOf));
    await expect.poll(lacking, { intervals: [50] }).toEqual([]);
  }
}
