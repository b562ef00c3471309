import {getSeededAccount} from '../support/api';
import {expect, test} from '../support/fixtures';
import {captureScreen} from './capture';

const WIDE_WINDOW = {viewport: {width: 1280, height: 900}, isMobile: false};

test('Widget snapshot beside the preview', async ({openApp}) => {
  const page = await openApp(getSeededAccount('manager'), '/discover?mode=cards', WIDE_WINDOW);

  await expect(page.getByText('Documents')).toBeVisible();
  await captureScreen(page.getByText(/\d+ new/), 'widgets');
});
