import {expect, type Page} from '@playwright/test';
import type {PreviewOptions} from '../../dev/browser/previewOptions';
import type {Fault} from '../../dev/fakes/faults';
import type {Language} from '../../src/domain/codes';

type Name = string | RegExp;

type OpenOptions = Partial<Pick<PreviewOptions, 'dataset' | 'location' | 'network' | 'mapKey'>> & {
  fault?: Fault;
};

/** The preview's clock starts here and keeps running, so the datasets are the same on every day. */
const START_TIME = new Date('2027-03-09T10:42:00-03:00');

/** Drives the app in the browser preview, by roles and labels. */
export class Preview {
  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {}

  async openApp(options: OpenOptions = {}) {
    const parameters = new URLSearchParams({dataset: 'demo', language: this.language, ...options});
    await this.page.clock.setSystemTime(START_TIME);
    await this.page.goto(`/?${parameters}`);
    await expect(this.page.getByRole('button').first()).toBeVisible({timeout: 120_000});
  }

  getButton(name: Name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  /** Ignores the screens that are lower in the stack. */
  getText(text: Name) {
    return this.page.getByText(text).filter({visible: true});
  }

  async pressButton(name: Name) {
    await this.getButton(name).first().click();
  }

  /** Opens one of Home's links, whose accessible names start with their titles. */
  async openHomeLink(title: string) {
    await this.pressButton(new RegExp(`^${title}`));
  }

  async selectOption(name: Name) {
    await this.page.getByRole('radio', {name, exact: true}).first().click();
  }

  async enterText(name: Name, text: string) {
    const textBox = this.page.getByRole('textbox', {name, exact: true});
    await textBox.or(this.page.getByRole('searchbox', {name, exact: true})).fill(text);
  }

  /** `value` is `yyyy-MM-dd` for a date field and `HH:mm` for a time field. */
  async pickDateTime(fieldLabel: string, value: string) {
    await this.pressButton(new RegExp(`^${fieldLabel}:`));
    await this.page.locator('.picker input').fill(value);
    await this.page.locator('.picker button[type=submit]').click();
  }

  /** Presses a button that opens the share sheet, and returns the shared file. */
  async downloadFile(buttonName: Name) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', {timeout: 120_000}),
      this.pressButton(buttonName),
    ]);
    return {name: download.suggestedFilename(), path: await download.path()};
  }

  /** Presses a button that opens the file picker, and picks `files`. */
  async uploadFiles(buttonName: Name, files: Array<{name: string; buffer: Buffer}>) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(files.map(file => ({...file, mimeType: 'application/octet-stream'})));
  }

  async enableFault(fault: Fault) {
    await this.page.evaluate(name => window.previewFaults.add(name), fault);
  }

  async disableFault(fault: Fault) {
    await this.page.evaluate(name => window.previewFaults.delete(name), fault);
  }
}
