import {getSeededAccount} from '../support/api';
import {test} from '../support/fixtures';
import {captureScreen} from './capture';

test('settings screens', async ({openApp}) => {
  const page = await openApp(getSeededAccount('director'), '/more');
  await captureScreen(page.getByRole('heading', {name: 'More'}), 'settings-more');

  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Appearance'}).click();
  await captureScreen(page.getByRole('button', {name: 'Dark'}), 'settings-appearance');
});
