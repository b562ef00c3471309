import {expect, test} from './support/fixtures';

test('the URL of a tab with its own stack opens that tab', async ({fund, openApp}) => {
  const page = await openApp(fund.director);
  const moreTab = page.getByRole('tab', {name: 'More'});
  await moreTab.click();
  await expect(page).toHaveURL(/more/);

  await page.reload();

  await expect(moreTab).toHaveAttribute('aria-selected', 'true');
});
