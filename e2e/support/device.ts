import { expect, type Locator, type Page } from '@playwright/test';

export const MONACO = { latitude: 43.7365, longitude: 7.4205 };

export type Spot = [x: number, y: number];
export const THREE_SPOTS: Spot[] = [
  [100, 220],
  [240, 270],
  [160, 340],
];

/** The app in one browser profile, worked as a user would. */
export class Device {
  page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** In the dialog on top, if there is one. */
  button(name: string | RegExp) {
    const dialog = this.page.locator('[aria-modal=true]');
    const outside = this.page.locator('body:not(:has([aria-modal=true]))');
    return dialog.or(outside).getByRole('button', { name, exact: true });
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  byId(id: string) {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  async mapIsReady() {
    await expect(this.byId('map-ground')).toHaveAttribute('aria-busy', 'false');
  }

  /** Opens the Editor on a new map, at street zoom. */
  async newMap(title = 'Station to Gate B') {
    await this.press('New map');
    await this.page.getByRole('textbox', { name: 'Title' }).fill(title);
    await this.press('Create');
    await this.mapIsReady();
    await expect(this.byId('map-credits')).toContainText(/^[25]0 m/);
  }

  async tap(...spots: Spot[]) {
    for (const [x, y] of spots) await this.page.mouse.click(x, y);
  }

  async draw(spots = THREE_SPOTS, title?: string) {
    await this.newMap(title);
    await this.tap(...spots);
    await expect(this.byId('map-header')).toContainText(`${spots.length} point`);
  }

  /** Uploads from the toolbar, closes the sheet and gives the code. */
  async upload() {
    await this.byId('toolbar').getByRole('button', { name: 'Upload' }).click();
    await Promise.all([
      this.page.waitForResponse((response) => response.request().method() === 'PUT'),
      this.byId('upload-now').click(),
    ]);
    await expect(this.text('Everything is uploaded.')).toBeVisible();
    const code = (await this.byId('route-code').innerText()).replace(' ', '');
    await this.press('Close');
    return code;
  }

  async enterCode(code: string) {
    await this.press('Enter code');
    await this.page.getByRole('textbox', { name: 'Route code' }).fill(code);
    await this.press('Add');
  }

  /** The corners of the drawn line, in screen pixels. */
  async line(): Promise<Spot[]> {
    const path = await this.byId('route-line').locator('path').last().getAttribute('d');
    return [...(path ?? '').matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => [
      Number(x) / 100,
      Number(y) / 100,
    ]);
  }
}

export async function centreOf(locator: Locator): Promise<Spot> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2];
}
