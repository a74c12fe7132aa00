import type {CDPSession, Locator, Page} from '@playwright/test';
import {distance} from '../../src/geometry';
import {DOUBLE_TAP_MS, FINGERTIP} from '../../src/touch/tapRuns';

export interface Point {
  x: number;
  y: number;
  id?: number;
}

interface GameOptions {
  players?: number;
  format?: string;
  life?: number;
  layout?: string;
  names?: string[];
}

/** A test id, or a locator. */
type Target = string | Locator;

/** Drives the preview with real touch events. */
export class Phone {
  private frozen = false;
  private recentTaps: (Point & {at: number})[] = [];

  constructor(
    readonly page: Page,
    readonly cdp: CDPSession,
  ) {}

  static async open(page: Page, url: string): Promise<Phone> {
    await page.goto(url);
    return new Phone(page, await page.context().newCDPSession(page));
  }

  find(target: Target): Locator {
    return (
      typeof target === 'string' ? this.page.getByTestId(target) : target
    ).filter({visible: true});
  }

  text(text: string | RegExp): Locator {
    return this.find(this.page.getByText(text));
  }

  /** Waits until the target is in view and has stopped moving. */
  async box(target: Target): Promise<Point & {width: number; height: number}> {
    const element = this.find(target).first();
    await element.scrollIntoViewIfNeeded();
    return (await element.boundingBox())!;
  }

  async centre(target: Target, id = 0): Promise<Point> {
    const {x, y, width, height} = await this.box(target);
    return {x: x + width / 2, y: y + height / 2, id};
  }

  /** A start or move lists every finger that is down; an end lists those that lift, or none for all. */
  async touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    ...touchPoints: Point[]
  ): Promise<void> {
    await this.cdp.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  async tapAt(point: Point): Promise<void> {
    await this.touch('touchStart', point);
    await this.touch('touchEnd');
    this.recentTaps = [
      ...this.recentTaps.slice(-9),
      {...point, at: Date.now()},
    ];
  }

  /** Where to tap, once a tap there would not be the second half of a double tap. */
  async aim(target: Target): Promise<Point> {
    const point = await this.centre(target);
    const isInRun = this.recentTaps.some(
      tap =>
        distance(tap, point) <= FINGERTIP + 2 && Date.now() - tap.at < 3000,
    );
    if (isInRun) {
      await this.pause();
    }
    return point;
  }

  /** Stops the page's clock. Only `wait`, and the pause after each `tap`, then move it. */
  async freezeTime(): Promise<void> {
    await this.page.clock.install();
    await this.page.clock.pauseAt(Date.now() + 600_000);
    this.frozen = true;
  }

  /** Lets time pass by the page's own clock. */
  async wait(ms: number): Promise<void> {
    await (this.frozen
      ? this.page.clock.runFor(ms)
      : this.page.evaluate(
          delay =>
            new Promise(done => setTimeout(() => setTimeout(done, delay))),
          ms,
        ));
  }

  /** Lets every run of taps end. */
  async pause(): Promise<void> {
    await this.wait(DOUBLE_TAP_MS + 10);
    this.recentTaps = [];
  }

  /** Taps each target on purpose. */
  async tap(...targets: Target[]): Promise<void> {
    for (const target of targets) {
      await this.tapAt(await this.aim(target));
      if (this.frozen) {
        await this.pause();
      }
    }
  }

  async tapTimes(target: Target, times: number): Promise<void> {
    const point = await this.aim(target);
    for (let tap = 0; tap < times; tap++) {
      await this.tapAt(point);
    }
  }

  async swipe(target: Target, across: number, down: number): Promise<void> {
    const {x, y} = await this.centre(target);
    await this.touch('touchStart', {x, y});
    for (let step = 1; step <= 6; step++) {
      await this.touch('touchMove', {
        x: x + (across * step) / 6,
        y: y + (down * step) / 6,
      });
    }
    // Resting first avoids a fling, during which Chromium swallows the next tap.
    await this.page.waitForTimeout(200);
    await this.touch('touchEnd');
  }

  async startGame({
    players = 4,
    format,
    life,
    layout,
    names = [],
  }: GameOptions = {}): Promise<void> {
    await this.tap('home-new-game', `setup-players-${players}`);
    if (format) {
      await this.tap(`setup-format-${format}`);
    }
    if (layout) {
      await this.tap(`setup-layout-${layout}`);
    }
    if (life) {
      await this.find('setup-life').fill(String(life));
    }
    for (const [seat, name] of names.entries()) {
      await this.find(`setup-name-${seat}`).fill(name);
    }
    await this.tap('setup-start');
    await this.find('life-0').waitFor();
    await this.pause();
  }

  /** Enters an amount on the keypad of the open amount pad. */
  async keyIn(amount: number): Promise<void> {
    await this.tap(
      'amount-other',
      ...[...String(amount)].map(digit => `key-${digit}`),
      'key-ok',
    );
  }

  async search(query: string): Promise<void> {
    await this.find('search-input').fill(query);
    await this.page.keyboard.press('Enter');
  }

  /** Puts records in the game database, and relaunches. */
  async seed(records: Record<string, string>): Promise<void> {
    await this.find('home-new-game').waitFor();
    await this.page.evaluate(
      entries =>
        new Promise(resolve => {
          const opening = indexedDB.open('tallyward-games');
          opening.addEventListener('success', () => {
            const transaction = opening.result.transaction(
              'entries',
              'readwrite',
            );
            entries.forEach(([key, value]) =>
              transaction.objectStore('entries').put(value, key),
            );
            transaction.addEventListener('complete', () =>
              resolve(opening.result.close()),
            );
          });
        }),
      Object.entries(records),
    );
    await this.page.reload();
  }

  /** Kills the app once the writes that it has begun are done. */
  async relaunch(): Promise<void> {
    await this.page.evaluate(async () => {
      const databases = await indexedDB.databases();
      // A read waits for the write before it, and the saver holds at most one more.
      for (const {name} of [...databases, ...databases]) {
        await new Promise(resolve => {
          const opening = indexedDB.open(name!);
          opening.addEventListener('success', () =>
            opening.result
              .transaction('entries')
              .objectStore('entries')
              .count()
              .addEventListener('success', () =>
                resolve(opening.result.close()),
              ),
          );
        });
      }
    });
    await this.page.reload();
  }

  async back(): Promise<void> {
    await this.page.evaluate(
      () =>
        new Promise(resolve => {
          addEventListener('popstate', () => setTimeout(resolve), {once: true});
          history.back();
        }),
    );
  }
}
