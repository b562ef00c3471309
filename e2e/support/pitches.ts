import {expect} from './fixtures';

export const RENDER_TIMEOUT_MS = 150_000;

/** Chooses a capture of the screen's title as the logo, so that no image file is needed. */
export async function chooseLogo(page) {
  const buffer = await page.getByRole('heading', {name: 'Pitch', exact: true}).screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose your logo'}).click();
  await (await fileChooser).setFiles({name: 'logo.png', mimeType: 'image/png', buffer});
}

export async function waitUntilReady(page) {
  await expect(page.getByText('Ready to publish')).toBeVisible({timeout: RENDER_TIMEOUT_MS});
}

export async function waitForPlayback(page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some(video => !video.paused && video.currentTime > 0),
  );
}
