import type {Browser, Page} from '@playwright/test';

import {shown, signInDevice} from '../../e2e/support/app';
import type {PersonId} from '../data/people';
import {HOME, type Slug} from '../data/villages';
import type {Demo} from '../startDemo';
import {PHONE, SCALE} from './strip';

const ANIMATIONS_MS = 1000;

/** A French phone on the demo, and the screenshots taken of it. */
export class Camera {
  readonly screenshots: Buffer[] = [];

  private constructor(
    readonly page: Page,
    readonly demo: Demo,
  ) {}

  static async on(browser: Browser, demo: Demo): Promise<Camera> {
    const page = await browser.newPage({
      viewport: PHONE,
      deviceScaleFactor: SCALE,
      locale: 'fr-FR',
      serviceWorkers: 'block',
    });
    return new Camera(page, demo);
  }

  signIn(who: PersonId | Slug): Promise<void> {
    const {server, stage} = this.demo;
    return signInDevice(this.page, server.url, stage.sessionOf(who));
  }

  /** `path` is under the home village. */
  async open(path: string): Promise<void> {
    await this.page.goto(`${this.demo.server.url}/${HOME}${path}`);
  }

  /** Waits for a text, so that a screen which has changed fails rather than misleads. */
  async take(expected: string | RegExp): Promise<void> {
    await shown(this.page, expected).first().waitFor();
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(ANIMATIONS_MS);
    this.screenshots.push(await this.page.screenshot());
  }

  async takeAt(path: string, expected: string | RegExp): Promise<void> {
    await this.open(path);
    await this.take(expected);
  }
}

export type Scene = (camera: Camera) => Promise<void>;
