import { expect, test } from '../support/fixtures';

const HEADPHONES_ROW = /^Norvik Aura 700 Wireless Headphones, €189\.00/;

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.getButton('Bookmark Norvik Aura 700 Wireless Headphones').click();
});

test('a bookmark survives a restart', async ({ app, page }) => {
  await page.reload();
  await app.selectTab('Saved');

  await expect(app.getButton(HEADPHONES_ROW)).toBeVisible();
});

test('a swipe deletes a bookmark', async ({ app }) => {
  await app.selectTab('Saved');
  await app.swipeLeft(app.getButton(HEADPHONES_ROW));
  await app.getText('Delete').click();

  await expect(app.getText('No bookmarks yet')).toBeVisible();
});
