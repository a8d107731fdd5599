import type { Locator, Page } from '@playwright/test';
import { readViewportSeconds } from './support/editorState';
import { expect, test } from './support/fixtures';

const PINCH_STEP_COUNT = 16;

/** Moves two fingers, centred on `target`, from one distance to another. */
async function pinchElement(
  page: Page,
  target: Locator,
  startDistance: number,
  endDistance: number,
) {
  // Waits until no closing overlay covers the target.
  await target.hover();
  const box = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const distance =
      startDistance + ((endDistance - startDistance) * step) / PINCH_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: box.x + (box.width + side * distance) / 2,
        y: box.y + box.height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test.use({ hasTouch: true });

test.describe('timeline', () => {
  test.beforeEach(async ({ app }) => {
    await app.openFake();
    await app.pickSample();
    await app.removeSilence();
  });

  test('spreading two fingers zooms in around their centre', async ({
    app,
    page,
  }) => {
    await pinchElement(page, app.getSlider('Waveform'), 60, 280);

    await expect(async () => {
      const [startSeconds, endSeconds] = await readViewportSeconds(app);
      expect(endSeconds - startSeconds).toBeLessThan(15);
      expect(Math.abs((startSeconds + endSeconds) / 2 - 15)).toBeLessThan(2);
    }).toPass({ timeout: 30_000 });
  });

  test('closing two fingers zooms out', async ({ app, page }) => {
    await pinchElement(page, app.getSlider('Waveform'), 280, 60);

    await expect
      .poll(async () => (await readViewportSeconds(app))[1])
      .toBeGreaterThan(60);
  });

  test('tapping the overview centres the waveform there', async ({
    app,
    page,
  }) => {
    await page.getByTestId('overview').tap();

    await expect.poll(() => readViewportSeconds(app)).toEqual([45, 75]);
    await expect(app.getText('1:00 / 2:00')).toBeVisible();
  });
});

test.describe('project rows', () => {
  test.beforeEach(async ({ app }) => {
    await app.openFake();
    for (const fileName of ['night-circuit.mp4', 'canyon-time-trial.mp4']) {
      await app.pickSample(fileName);
      await app.goBack();
    }
  });

  test('a swipe deletes its row after confirmation', async ({ app, page }) => {
    await app.swipeRow(1);
    await page.getByTestId('swipe-delete').nth(1).click();
    await app.tapButton('Delete');

    await expect(app.getProjectRows()).toHaveText([/canyon-time-trial/]);
  });

  test('a long press deletes its row after confirmation', async ({
    app,
    page,
  }) => {
    await app.getProjectRows().first().hover();
    await page.mouse.down();
    await expect(app.getText('Delete this project?')).toBeVisible();
    await page.mouse.up();
    await app.tapButton('Delete');

    await expect(app.getProjectRows()).toHaveText([/night-circuit/]);
  });
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  await app.openFake();
  await app.tapButton('Settings');
  await app.tapButton(/^Language/);
  const title = page.getByRole('heading', { name: 'Language' });
  await title.hover();
  const { x, y, width } = (await title.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 160, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
