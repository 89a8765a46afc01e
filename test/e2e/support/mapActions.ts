export function waitForIdleMap(page) {
  return page
    .locator('[data-map-state=idle]')
    .filter({visible: true})
    .waitFor({timeout: 60_000});
}

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** The Map tab centres a lone pin or cluster in the part of the map that no view covers. */
export async function pressCenterPin(page) {
  await waitForIdleMap(page);
  const {x, y} = await getCenter(page.getByTestId('uncovered-map'));
  await page.mouse.click(x, y);
}

export async function dragPinEditorMap(page, deltaX) {
  await waitForIdleMap(page.getByTestId('pin-editor-map'));
  const {x, y} = await getCenter(page.getByTestId('pin-editor-map'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y, {steps: 4});
  await page.mouse.up();
}
