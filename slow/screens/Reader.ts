import {expect, type Browser, type Page} from '@playwright/test';

import {HOME} from '../../demo/data/villages';
import type {Demo} from '../../demo/startDemo';
import {signInDevice} from '../../e2e/support/app';
import type {Case} from './cases';
import type {Records} from './records';

export interface Eyes {
  locale: string;
  width: number;
  /** The browser's own font size setting, where 16 is usual. */
  fontSize: number;
}

const HEIGHT = 720;

const placeOf = (url: string) => new URL(url).pathname.replace(/\/$/, '');

/** One browser, kept from case to case since starting the app is the slow part. */
export class Reader {
  readonly errors: Error[] = [];
  private readonly calls = new Set();
  private last?: {visitor: string; path: string};

  private constructor(
    readonly page: Page,
    readonly eyes: Eyes,
    private readonly demo: Demo & {records: Records},
  ) {
    page.on('pageerror', error => this.errors.push(error));
    page.on('request', call => {
      if (!call.url().includes('/stream')) {
        this.calls.add(call);
      }
    });
    page.on('requestfinished', call => this.calls.delete(call));
    page.on('requestfailed', call => this.calls.delete(call));
  }

  static async start(browser: Browser, eyes: Eyes, demo: Reader['demo']) {
    const context = await browser.newContext({
      locale: eyes.locale,
      serviceWorkers: 'block',
      reducedMotion: 'reduce',
    });
    const page = await context.newPage();
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', {
      fontSizes: {standard: eyes.fontSize},
    });
    return new Reader(page, eyes, demo);
  }

  async open({link, as, press}: Case) {
    const filled = link.replace(/\{(=?)(\w+)\}/g, (_, isText, name) =>
      isText ? name : this.demo.records[name],
    );
    const isInVillage = !filled.startsWith('/');
    const path = isInVillage ? `/${HOME}/${filled}` : filled;
    const visitor = `${as} ${isInVillage}`;

    await this.resize(this.eyes.width);
    if (visitor === this.last?.visitor && path !== this.last.path) {
      await this.follow(path);
    } else {
      await this.load(path, as, isInVillage ? HOME : null);
    }
    // A press may leave a sheet open, or a form that asks before leaving.
    this.last = press ? undefined : {visitor, path};
    await this.settle();
    // A link that the app does not know would fall back on Home.
    expect(placeOf(this.page.url())).toBe(placeOf(this.demo.server.url + path));
    if (press) {
      await this.control(press).press('Enter');
      await this.settle();
    }
  }

  private async load(path: string, as: Case['as'], home: string | null) {
    const {page} = this;
    const {server, stage} = this.demo;
    await page.goto(`${server.url}/api/v1/health`);
    await page.evaluate(stored => {
      localStorage.clear();
      localStorage.setItem('v1/preference/homeVillage', stored);
    }, JSON.stringify(home));
    if (as) {
      await signInDevice(page, server.url, stage.sessionOf(as));
    }
    this.calls.clear();
    await page.goto(server.url + path);
  }

  /** Moves as the browser's history does, which spares starting the app again. */
  private async follow(path: string) {
    const left = await this.page.locator('[role=main]').last().elementHandle();
    await this.page.evaluate(to => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await this.page.waitForFunction(screen => !screen.isConnected, left);
  }

  /** A button or a tab, by the start of its name. */
  control(names: string) {
    const name = new RegExp(`^(${names})`);
    const {page} = this;
    return page
      .getByRole('button', {name})
      .or(page.getByRole('tab', {name}))
      .first();
  }

  /** The sheet on top, or else the whole app. */
  async top() {
    const dialog = this.page.getByRole('dialog');
    return (await dialog.count()) ? dialog : this.page.locator('#root');
  }

  resize(width: number, height = HEIGHT) {
    return this.page.setViewportSize({width, height});
  }

  /** After a change to a form, which would ask before being left. */
  startAfresh() {
    this.last = undefined;
  }

  /** Waits until nothing loads and the page has stopped changing. */
  async settle() {
    let before = '';
    const isStill = async () => {
      const now = await this.page.evaluate(() =>
        document.fonts.status === 'loaded' &&
        document.querySelector('[role=main]') &&
        !document.querySelector('[role=progressbar]:not([aria-valuenow])')
          ? document.body.innerHTML
          : '',
      );
      const isSame = now !== '' && now === before && this.calls.size === 0;
      before = now;
      return isSame;
    };
    await expect.poll(isStill, {intervals: [80], timeout: 20_000}).toBe(true);
  }
}
