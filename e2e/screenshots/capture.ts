import {expect, test} from '../support/fixtures';

/** Saves `build/screenshots/<project>/<name>.png` once `locator` is visible and at rest. */
export async function captureScreen(locator, name) {
  const page = locator.page();
  await expect(locator).toBeVisible();
  await (await locator.elementHandle()).waitForElementState('stable');
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
  );
  await page.screenshot({path: `build/screenshots/${test.info().project.name}/${name}.png`});
}
