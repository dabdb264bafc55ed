import { expect, openSettings } from './support/fixtures';
import {
  clearHttpCache,
  downloadRelease,
  expectBoard,
  expectWhole,
  installed,
  setHidden,
  test,
} from './support/installed';
import { answers, weekLongPage } from './support/releases';
import { openSavedBoard } from './support/savedBoard';

const PAGE = /^\/$/;
const START_UP_SCRIPT = /\/index-\w+\.js$/;

async function reopen(page, site) {
  await page.goto('about:blank');
  await page.goto(site.url, { waitUntil: 'commit' });
}

test.describe('with the first release installed', () => {
  test.beforeEach(async ({ page, server, site }) => {
    site.serve(answers.whole(server.port));
    await openSavedBoard(page, site.url);
    await expectBoard(page);
    await installed(page);
  });

  const portal = (_request, response) => response.end('<h1>Sign in to the Wi-Fi</h1>');
  const FAULTS = {
    'the worker is cut': [/service-worker/, ({ next }) => answers.half(next.port)],
    'the page is cut': [PAGE, ({ next }) => answers.half(next.port)],
    'the start-up script is cut': [START_UP_SCRIPT, ({ next }) => answers.half(next.port)],
    'the other scripts are cut': [/web\/(?!index-)/, ({ next }) => answers.half(next.port)],
    'a portal answers for a script': [START_UP_SCRIPT, () => portal],
    'a replica still has the old page': [PAGE, ({ server }) => answers.whole(server.port)],
  };

  for (const [fault, [path, answer]] of Object.entries(FAULTS)) {
    test(`when ${fault}, the old release stays until the new is whole`, async ({
      page,
      server,
      next,
      site,
    }) => {
      site.serve(answers.whole(next.port), { path, answer: answer({ server, next }) });
      expect(await downloadRelease(page)).toBe(false);
      expect(site.asked).toContainEqual(expect.stringMatching(path));
      site.goDown();
      await reopen(page, site);
      await expectWhole(page, 'first');

      site.serve(answers.whole(next.port));
      await expect.poll(() => downloadRelease(page)).toBe(true);
      site.goDown();
      await reopen(page, site);
      await expectWhole(page, 'next');
    });
  }

  test('an open fetches the new release, and the next runs it and drops the old', async ({
    page,
    next,
    site,
  }) => {
    site.serve(answers.whole(next.port));
    await reopen(page, site);
    const nextOpen = () => page.evaluate(async () => (await fetch('/')).text());
    await expect.poll(nextOpen, { timeout: 60_000 }).toContain('data-release');
    await page.reload();
    await expectWhole(page, 'next');
    await expect.poll(() => page.evaluate(() => caches.keys())).toHaveLength(1);
  });

  test('a tab left open keeps its whole release while another tab runs the new one', async ({
    page,
    context,
    next,
    site,
  }) => {
    site.serve(answers.whole(next.port));
    expect(await downloadRelease(page)).toBe(true);
    await page.evaluate('window.leftOpen = true');

    const other = await context.newPage();
    await other.goto(site.url);
    await expectWhole(other, 'next');
    await clearHttpCache(page);
    await expectWhole(page, 'first');
    expect(await page.evaluate('window.leftOpen')).toBe(true);
  });

  test('an app that is never closed moves over when it is left on the Board', async ({
    page,
    next,
    site,
  }) => {
    site.serve(answers.whole(next.port));
    await setHidden(page, false);
    await expect.poll(() => site.asked).toContainEqual(expect.stringMatching(START_UP_SCRIPT));
    expect(await downloadRelease(page)).toBe(true);

    await openSettings(page);
    await expect(page.getByTestId('module-row-weather')).toBeVisible();
    await setHidden(page, true);
    await setHidden(page, false);
    await page.getByRole('button', { name: 'Back' }).click();
    await expectBoard(page);
    await expect(page.locator('html[data-release]')).toHaveCount(0);

    await setHidden(page, true);
    await expectWhole(page, 'next');
  });
});

test('a first visit that was cut leaves nothing in the way', async ({
  page,
  server,
  next,
  site,
}) => {
  site.serve(answers.whole(server.port), {
    path: START_UP_SCRIPT,
    answer: answers.half(server.port),
  });
  await openSavedBoard(page, site.url);
  await expect(page.locator('#root')).toBeEmpty();

  site.serve(answers.whole(next.port));
  await reopen(page, site);
  await expectWhole(page, 'next');
});

test.describe('a browser that holds the week-long page of 0.1.0', () => {
  test('moves over by itself, and then opens with no server', async ({ page, next, site }) => {
    site.serve(weekLongPage);
    await openSavedBoard(page, site.url);
    await expect(page.getByText('Release 0.1.0')).toBeVisible();
    await expect.poll(() => site.asked.filter((path) => PAGE.test(path))).toHaveLength(2);

    site.serve(answers.whole(next.port));
    await reopen(page, site);
    await expectBoard(page);
    await installed(page);
    site.goDown();
    await page.reload();
    await expectWhole(page, 'next');
  });

  test('moves over even if its script never arrived', async ({ page, next, site }) => {
    site.serve(weekLongPage, { path: START_UP_SCRIPT, answer: (_, reply) => reply.destroy() });
    await openSavedBoard(page, site.url);
    await expect(page.locator('body')).toBeEmpty();

    site.serve(answers.whole(next.port));
    await reopen(page, site);
    await expectWhole(page, 'next');
  });
});

test('a page whose script the server lacks reloads only once', async ({ page, next, site }) => {
  site.serve(answers.whole(next.port), { path: PAGE, answer: weekLongPage });
  await page.goto(site.url, { waitUntil: 'commit' });
  const tries = () => site.asked.filter((path) => START_UP_SCRIPT.test(path)).length;
  await expect.poll(tries).toBe(2);
  await page.waitForLoadState('networkidle');
  expect(tries()).toBe(2);
});
