import {expect} from '@playwright/test';

const DRAG_STEP_COUNT = 12;

/** Presses the mouse on the centre of `locator` and returns that point. */
async function pressLocator(locator) {
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await locator.page().mouse.down();
  return {x: x + width / 2, y: y + height / 2};
}

/** Drags the deck's top card sideways by `distance` points, without releasing it. */
export async function dragDeckCard(locator, distance) {
  const {x, y} = await pressLocator(locator);
  await locator.page().mouse.move(x + distance, y, {steps: DRAG_STEP_COUNT});
}

/** Lifts a board card with a long press and drags it to `targetX`, without releasing it. */
export async function dragBoardCard(locator, targetX) {
  const page = locator.page();
  const {y} = await pressLocator(locator);
  await expect(page.getByTestId('dragged-card')).toBeVisible();
  await page.mouse.move(targetX, y, {steps: DRAG_STEP_COUNT});
}
