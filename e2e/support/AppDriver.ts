import { expect, type Locator, type Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import { createI18n } from '../../src/i18n/createI18n';

/** The radius of a slider's thumb, which its centre keeps from each end. */
const THUMB_RADIUS = 10;

/** Operates the previewed app as a user does, in the page's language. */
export class AppDriver {
  readonly t: I18n['t'];

  constructor(
    readonly page: Page,
    private readonly url: string,
    locale: string,
  ) {
    this.t = createI18n([locale]).t;
  }

  async open(query = '') {
    await this.page.goto(`${this.url}?${query}`);
    // Limited only by the test's timeout: a first load waits for the bundler.
    await this.getButton(this.t('import.action')).waitFor();
  }

  /** Opens the app on the fake engine, whose jobs take no time by default. */
  async openFake(query = '') {
    const parameters = new URLSearchParams(query);
    await this.open(
      String(
        new URLSearchParams({
          engine: 'fake',
          stepDelayMs: '0',
          ...Object.fromEntries(parameters),
        }),
      ),
    );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens lower in the stack stay in the document, but are not visible. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getSlider(name: string): Locator {
    return this.page.getByRole('slider', { name, exact: true });
  }

  getProjectRows(): Locator {
    return this.page.getByTestId('project-row');
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async goBack() {
    await this.tapButton(this.t('common.back'));
  }

  async pickSample(fileName = 'night-circuit.mp4') {
    await this.tapButton(this.t('import.action'));
    await this.tapButton(fileName);
  }

  async pickFile(file: Parameters<Locator['setInputFiles']>[0]) {
    await this.tapButton(this.t('import.action'));
    await this.page.locator('input[type=file]').setInputFiles(file);
  }

  async removeSilence() {
    await this.tapButton(this.t('editor.removeSilence'));
    await expect(this.page.getByTestId('kept-bars')).toHaveAttribute('d', /M/);
  }

  /** Drags the slider's thumb to `value`, and holds it there. */
  async dragSlider(name: string, value: number) {
    const slider = this.getSlider(name);
    await slider.hover();
    const box = (await slider.boundingBox())!;
    const [min, max, current] = await Promise.all(
      ['min', 'max', 'now'].map(async suffix =>
        Number(await slider.getAttribute(`aria-value${suffix}`)),
      ),
    );
    const getX = (target: number) =>
      box.x +
      THUMB_RADIUS +
      ((target - min) / (max - min)) * (box.width - 2 * THUMB_RADIUS);
    const y = box.y + box.height / 2;
    await this.page.mouse.move(getX(current), y);
    await this.page.mouse.down();
    await this.page.mouse.move(getX(value), y, { steps: 4 });
  }

  async setSlider(name: string, value: number) {
    await this.dragSlider(name, value);
    await this.page.mouse.up();
  }

  /** `fraction` is the position across the waveform, from 0 to 1. */
  async tapWaveform(fraction: number) {
    const waveform = this.page.getByTestId('waveform');
    const { width, height } = (await waveform.boundingBox())!;
    await waveform.click({
      position: { x: fraction * width, y: 0.8 * height },
    });
  }

  async swipeRow(index: number) {
    const row = this.getProjectRows().nth(index);
    // Waits until no closing overlay covers the row.
    await row.hover();
    const box = (await row.boundingBox())!;
    const y = box.y + box.height / 4;
    await this.page.mouse.move(box.x + box.width - 30, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width - 160, y, { steps: 8 });
    await this.page.mouse.up();
  }

  async openExport(aspect?: 'landscape_16_9' | 'vertical_9_16') {
    await this.tapButton(this.t('export.title'));
    if (aspect) {
      const name = this.t(`aspect.${aspect}`);
      await this.page.getByRole('radio', { name }).click();
    }
  }

  async startExport(aspect?: 'landscape_16_9' | 'vertical_9_16') {
    await this.openExport(aspect);
    await this.tapButton(this.t('export.start'));
  }

  async waitForSavedExport() {
    await this.getButton(this.t('common.done')).waitFor();
  }
}
