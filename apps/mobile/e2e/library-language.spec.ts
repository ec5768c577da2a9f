import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, openApp, shown, test } from './support/test';

const germanFile = (topic: string) => join(__dirname, `../../../packages/shared/src/${topic}/locales/de.json`);
const german = (topic: string) => JSON.parse(readFileSync(germanFile(topic), 'utf8'));

test('11: in German, the interface is translated and a German term finds its cards @acceptance', async ({ page }) => {
  await openApp(page, { screen: 'Settings', settings: {} });
  await shown(page, 'settings-language-btn').click();
  await shown(page, 'language-de-btn').click();
  await expect(shown(page, 'tab-settings-btn')).toContainText('Einstellungen');

  await shown(page, 'tab-search-btn').click();
  await shown(page, 'search-input').fill('Holzschraube');
  await shown(page, 'result-reference-btn').first().click();
  await expect(shown(page, 'entry-title-text')).toContainText('Holzschraube');
  await expect(shown(page, 'figure-text').first()).toContainText(german('content').labels.softwood);
});
