import {defineSceneTests} from '../scenes/defineSceneTests';

const RENDER_DELAY_MS = 300;

defineSceneTests(async (page, {group, name, isMain}) => {
  async function captureVariant(variant) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${group}/${name}.${variant}.png`,
    });
  }

  await captureVariant('dark');
  await page.emulateMedia({colorScheme: 'light'});
  await captureVariant('light');
  if (!isMain) return;

  await page.emulateMedia({colorScheme: 'dark', contrast: 'more'});
  await captureVariant('high-contrast');
  await page.emulateMedia({contrast: 'no-preference'});
  await page.evaluate(() => window.setFontScale?.(2));
  await page.evaluate(() =>
    document.querySelector('input:focus')?.scrollIntoView({block: 'center'}),
  );
  await captureVariant('large-text');
  await page.evaluate(() => window.setFontScale?.(1));
  await page.setViewportSize({width: 320, height: 640});
  await captureVariant('narrow');
});
