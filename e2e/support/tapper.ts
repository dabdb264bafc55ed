import { isDeepStrictEqual } from 'node:util';

import type { Browser, Page, ViewportSize } from '@playwright/test';

import { PHONE } from '../../scripts/chromium';
import { survey, type Survey } from './controls';
import { expect } from './fixtures';
import { openSavedBoard } from './savedBoard';
import { doubleTap, type Spot } from './touch';

/** Time alone changes these, whatever is tapped. */
const DRIFTING = /cache\.|newsLook|devicePoint|weatherPlace|localeModels|commuteSamples/;
/** Long enough for a second tap to have had its effect. */
const AFTERMATH = 150;

type Store = Record<string, string>;

export interface Start {
  store: object;
  reach?: (page: Page) => Promise<unknown>;
  /** Leaves out the controls that another scene has too. */
  only?: RegExp;
}

/** A screen or sheet, and how to get there again. */
export interface Scene extends Survey {
  start: Start;
  /** The whole store at the start, with the cards already loaded. */
  saved: Store;
  cameFrom?: { scene: Scene; position: number };
  /** Whether the screens behind its controls are to be walked too. */
  leadsOn: boolean;
}

const lasting = (store: Store) =>
  Object.fromEntries(Object.entries(store).filter(([key]) => !DRIFTING.test(key)));

/** Runs in the page, before the app. */
function prepare() {
  // A link is tapped like the rest, but leads nowhere.
  window.open = () => null;
  const note = () => sessionStorage.setItem('atLastTouch', JSON.stringify(localStorage));
  window.addEventListener('pointerdown', note, true);
}

/** Runs in the page. Returns to the first screen, and puts a store back as another tab would. */
async function rewind(store: Store) {
  const frame = () => new Promise(requestAnimationFrame);
  const dismiss = () => document.querySelector<HTMLElement>('[aria-label=Dismiss]');
  for (await frame(); dismiss(); await frame()) dismiss()?.click();
  const covered = () => document.querySelector('[role=dialog], [aria-label=Back]');
  if (covered()) {
    while (!history.state?.trail.length) await frame();
    history.go(-history.state.trail.length);
  }
  while (covered()) await frame();
  // A sheet may save as it closes.
  await frame();
  localStorage.clear();
  Object.assign(localStorage, store);
  window.dispatchEvent(new StorageEvent('storage'));
  await frame();
}

/** One browser, which returns to a scene for each trial. */
export class Tapper {
  /** The scene on screen, while no tap has changed it. */
  private untouched?: Scene;

  private constructor(
    private readonly page: Page,
    private readonly url: string,
  ) {}

  static async open(browser: Browser, url: string, viewport: ViewportSize) {
    const context = await browser.newContext({
      ...PHONE,
      viewport,
      serviceWorkers: 'block',
      permissions: ['geolocation'],
      geolocation: { latitude: 51.45, longitude: -0.97 },
    });
    await context.addInitScript(prepare);
    // Drawing a map without a graphics card would take most of the time, and it has no controls.
    await context.route(/\/MapCanvas[^/]*\.js$/, (route) => route.abort());
    return new Tapper(await context.newPage(), url);
  }

  close = () => this.page.context().close();

  async sceneAt(start: Start): Promise<Scene> {
    this.untouched = undefined;
    await this.page.goto(`${this.url}/health`);
    await this.page.evaluate(() => localStorage.clear());
    await openSavedBoard(this.page, this.url, start.store);
    await this.settled();
    const saved = await this.store();
    await start.reach?.(this.page);
    return { ...(await this.settled()), start, saved, leadsOn: !start.reach };
  }

  async sceneBehind(scene: Scene, position: number): Promise<Scene> {
    await this.tapOnce(scene, position);
    return { ...scene, ...(await this.settled()), cameFrom: { scene, position } };
  }

  /** The store after a double tap and after one tap, and the title of what is then in front. */
  async doubleTap(scene: Scene, position: number, gap: number) {
    let before: Store;
    let onTime: boolean;
    do {
      const spot = await this.aim(scene, position);
      before = await this.store();
      onTime = await doubleTap(this.page, spot, gap);
      await this.page.getByTestId('tap-shield').waitFor({ state: 'detached' });
    } while (!onTime);

    await this.page.waitForTimeout(AFTERMATH);
    const [after, { title, controls }] = [lasting(await this.store()), await survey(this.page)];
    const asBefore = isDeepStrictEqual([after, controls], [lasting(before), scene.controls]);
    // A sheet may hold changes that it has yet to store.
    if (asBefore && !scene.isSheet) this.untouched = scene;
    const between = await this.page.evaluate(() => sessionStorage.getItem('atLastTouch'));
    if (isDeepStrictEqual(after, lasting(JSON.parse(between ?? '{}'))))
      return { twice: after, once: after, title };

    // The first tap may have been slow to store, so only a trial of its own can tell.
    await this.settled();
    const twice = lasting(await this.store());
    await this.tapOnce(scene, position);
    await this.settled();
    return { twice, once: lasting(await this.store()), title };
  }

  private store = (): Promise<Store> => this.page.evaluate(() => ({ ...localStorage }));

  private async tapOnce(scene: Scene, position: number) {
    const { x, y } = await this.aim(scene, position);
    await this.page.touchscreen.tap(x, y);
    await this.page.getByTestId('tap-shield').waitFor({ state: 'detached' });
  }

  /** Brings the scene back, and waits until the control stands still in view. */
  private async aim(scene: Scene, position: number): Promise<Spot> {
    const inPlace = this.untouched === scene;
    this.untouched = undefined;
    if (!inPlace) {
      // Loading afresh is slow, so it is kept for when a tap has left something behind.
      await this.revisit(scene, false).catch(() => this.revisit(scene, true));
    }
    return (await survey(this.page, position)).spot as Spot;
  }

  private async revisit(scene: Scene, afresh: boolean) {
    const { cameFrom, saved, start, title, controls } = scene;
    if (cameFrom) {
      await this.revisit(cameFrom.scene, afresh);
      await survey(this.page, cameFrom.position, 'press');
    } else {
      await this.page.evaluate(rewind, saved);
      if (afresh) await this.page.reload();
      await start.reach?.(this.page);
    }
    const outline = async () => {
      const now = await survey(this.page);
      return [now.title, now.controls.length];
    };
    const patience = { intervals: [40], timeout: afresh ? 60_000 : 3000 };
    await expect.poll(outline, patience).toEqual([title, controls.length]);
  }

  /** What is in front once it has stopped changing. */
  private async settled() {
    await this.page.getByRole('heading').first().waitFor();
    let earlier: Survey;
    let now = await survey(this.page);
    do {
      await this.page.waitForTimeout(1200);
      [earlier, now] = [now, await survey(this.page)];
    } while (!isDeepStrictEqual(earlier, now));
    return now;
  }
}
