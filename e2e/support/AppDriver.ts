import type { Locator, Page } from '@playwright/test';

import { createDefaultSettings, type Settings } from '../../mobile/src/domain/settings';
import type { Dictionary } from '../../mobile/src/i18n/dictionary';
import { dictionaries } from '../../mobile/src/i18n/locales';

/** Operates the browser preview by roles and visible text, in the language of `settings`. */
export class AppDriver {
  readonly texts: Dictionary;

  constructor(
    readonly page: Page,
    private readonly settings: Partial<Settings> = {},
  ) {
    this.texts = dictionaries[settings.language ?? 'en'];
  }

  /** Opens the app as a shopper in Germany who has finished the first run. */
  async launch(settings: Partial<Settings> = {}, path = '/'): Promise<void> {
    const storedSettings: Settings = {
      ...createDefaultSettings([]),
      homeStoreId: 'de',
      onboarded: true,
      ...this.settings,
      ...settings,
    };
    await this.page.addInitScript((json) => {
      const key = 'settings/v1/current';
      localStorage.setItem(key, localStorage.getItem(key) ?? json);
    }, JSON.stringify(storedSettings));
    await this.page.goto(path);
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The labels of the detail's Buy links name the stores and prices in table order. */
  async listBuyLabels(): Promise<string[]> {
    const links = this.page.getByRole('link');
    return links.evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? ''));
  }

  async selectTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async goBack(): Promise<void> {
    await this.getButton(this.texts.common.back).click();
  }

  /** Presses the setting row whose label starts with `label`. */
  async openSetting(label: string): Promise<void> {
    await this.getButton(new RegExp(`^${label}`)).click();
  }

  async typeBarcode(barcode: string): Promise<void> {
    await this.selectTab(this.texts.tabs.scan);
    await this.getButton(this.texts.scan.typeCode).click();
    await this.page.getByRole('textbox').fill(barcode);
    await this.getButton(this.texts.scan.compare).click();
  }

  async typeSearch(text: string): Promise<void> {
    await this.selectTab(this.texts.tabs.search);
    await this.page.getByRole('searchbox').fill(text);
  }

  async submitSearch(text: string): Promise<void> {
    await this.typeSearch(text);
    await this.page.keyboard.press('Enter');
  }

  /** Uses touch events, because a mouse drag ends in a click on the row. */
  async swipeLeft(row: Locator): Promise<void> {
    const box = await row.boundingBox();
    if (!box) throw new Error('row is not visible');

    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.synthesizeScrollGesture', {
      x: box.x + box.width / 2,
      y: box.y + box.height / 2,
      xDistance: -120,
      gestureSourceType: 'touch',
    });
  }
}
