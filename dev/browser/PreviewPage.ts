import type {Browser, CDPSession, Locator, Page} from 'playwright-core';

import {
  DOUBLE_TAP_RADIUS,
  DOUBLE_TAP_TIMEOUT_MS,
} from 'components/controls/Touchable/acceptTap';
import type {Size} from 'domain/arena/viewport.worklet';
import {getDistance, type Point} from 'domain/geometry/point.worklet';
import type {Sample} from 'domain/stroke/types';

import {FakeKeyValueStore} from '../../test/FakeKeyValueStore';
import {storeTests, type TestWithDrawing} from '../storeTests';
import {
  readFromIndexedDb,
  recordTapTarget,
  setClockFromTouches,
  waitForFrames,
  writeToIndexedDb,
} from './pageScripts';
import {SCREEN_SIZES} from './screenSizes';
import {Touchscreen} from './Touchscreen';

/** A finger that lifts while moving starts a fling, and Chromium would consume the next tap to stop it. */
export const LIFT_DELAY_MS = 100;

type Role = Parameters<Page['getByRole']>[0];

export interface PreviewPageOptions {
  size?: Size;
  deviceScaleFactor?: number;
  /** Stored before the app starts. */
  tests?: TestWithDrawing[];
  /** Raw storage entries, written over those of `tests`. */
  records?: Record<string, string>;
  path?: string;
}

/** One device: the preview in its own browser context, operated by touch. */
export class PreviewPage {
  readonly page: Page;
  readonly session: CDPSession;
  readonly touchscreen: Touchscreen;
  /** Uncaught errors, and errors and warnings on the console. */
  readonly consoleProblems: string[] = [];
  private previousTap = {x: 0, y: 0, timeMs: -Infinity};

  private constructor(page: Page, session: CDPSession) {
    this.page = page;
    this.session = session;
    this.touchscreen = new Touchscreen(session);
    page.on('pageerror', error => this.consoleProblems.push(error.message));
    page.on(
      'console',
      message =>
        ['error', 'warning'].includes(message.type()) &&
        this.consoleProblems.push(message.text()),
    );
  }

  static async open(
    browser: Browser,
    url: string,
    options: PreviewPageOptions = {},
  ): Promise<PreviewPage> {
    const {
      size = SCREEN_SIZES.phone,
      deviceScaleFactor,
      tests = [],
      records = {},
      path = '/',
    } = options;
    const context = await browser.newContext({
      viewport: size,
      deviceScaleFactor,
      hasTouch: true,
      isMobile: true,
    });
    const page = await context.newPage();
    const preview = new PreviewPage(page, await context.newCDPSession(page));

    const keyValueStore = new FakeKeyValueStore();
    await storeTests(keyValueStore, tests);
    await keyValueStore.setMany(records);
    await page.goto(`${url}/preview-config.json`);
    await page.evaluate(writeToIndexedDb, [...keyValueStore.entries]);

    await page.goto(url + path);
    await page.getByRole('heading').first().waitFor();
    return preview;
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .first();
  }

  async getCenter(locator: Locator): Promise<Point> {
    await locator.scrollIntoViewIfNeeded();
    const {x, y, width, height} = (await locator.boundingBox())!;
    return {x: x + width / 2, y: y + height / 2};
  }

  /** Waits first if the app would treat the tap as the second of a double tap. */
  async tapElement(locator: Locator): Promise<void> {
    const center = await this.getCenter(locator);
    const isSameElement = await locator.evaluate(recordTapTarget);
    if (
      isSameElement ||
      getDistance(center, this.previousTap) < DOUBLE_TAP_RADIUS
    ) {
      const elapsedMs = Date.now() - this.previousTap.timeMs;
      await this.page.waitForTimeout(
        Math.max(0, DOUBLE_TAP_TIMEOUT_MS - elapsedMs),
      );
    }
    await locator.tap();
    this.previousTap = {...center, timeMs: Date.now()};
  }

  tapControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    return this.tapElement(this.getControl(name, role));
  }

  /** Opens the detail screen of the test called `name` from the Test List. */
  openTest(name: string): Promise<void> {
    return this.tapElement(this.getText(name));
  }

  fillField(label: string, text: string): Promise<void> {
    return this.getControl(label, 'textbox').fill(text);
  }

  /** Reads the positions from the rendered arena, so they hold at any zoom or rotation. */
  async toScreenPositions(points: Point[]): Promise<Point[]> {
    await this.page.evaluate(waitForFrames);
    const arenaGroup = this.page
      .getByTestId('arena-ground')
      .filter({visible: true})
      .last()
      .locator('g');
    return arenaGroup.evaluate((group: SVGGElement, arenaPoints) => {
      const matrix = group.getScreenCTM()!;
      return arenaPoints
        .map(point => DOMPoint.fromPoint(point).matrixTransform(matrix))
        .map(({x, y}) => ({x, y}));
    }, points);
  }

  async tapArena(point: Point): Promise<void> {
    const [{x, y}] = await this.toScreenPositions([point]);
    await this.page.touchscreen.tap(x, y);
    this.previousTap = {x, y, timeMs: Date.now()};
  }

  /** The app sees each sample's own `timeMs`, so a busy machine adds no pause. */
  async drawStroke(samples: Sample[]): Promise<void> {
    const positions = await this.toScreenPositions(samples);
    const startMs = Date.now();
    await this.page.evaluate(setClockFromTouches);
    for (const [index, position] of positions.entries()) {
      await this.touchscreen.sendEvent(
        index === 0 ? 'touchStart' : 'touchMove',
        [position],
        startMs + samples[index].timeMs,
      );
    }
    await this.touchscreen.sendEvent(
      'touchEnd',
      [],
      startMs + samples[samples.length - 1].timeMs + LIFT_DELAY_MS,
    );
  }

  /** Resolves to the first stored record whose key ends with `keySuffix`, or null. */
  async readRecord(keySuffix: string): Promise<unknown> {
    await this.page.evaluate(waitForFrames);
    return JSON.parse(
      (await this.page.evaluate(readFromIndexedDb, keySuffix)) ?? 'null',
    );
  }

  async restartApp(): Promise<void> {
    // A read queues behind the write in progress, which leaving the page would abort.
    await this.readRecord(':summary');
    await this.page.goto(new URL(this.page.url()).origin);
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
