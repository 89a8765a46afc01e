import {readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import {test} from '../e2e/support/fixtures';

const SCENE_FILE_SUFFIX = '.scenes.ts';

/**
 * Defines one test for each scene of each `*.scenes.ts` file. A scene is
 * `{name, isMain, open}`: `open` takes the end-to-end fixtures and resolves once
 * a screen shows one state, and `isMain` marks the screen's ordinary state.
 */
export function defineSceneTests(inspectScene) {
  const fileNames = readdirSync(__dirname).filter(fileName =>
    fileName.endsWith(SCENE_FILE_SUFFIX),
  );
  for (const fileName of fileNames) {
    const group = fileName.replace(SCENE_FILE_SUFFIX, '');
    for (const scene of createRequire(__filename)(`./${fileName}`).scenes) {
      test(
        `${group}/${scene.name}`,
        {tag: scene.isMain ? [] : '@secondary-scene'},
        async ({page, context, stack, pool, user, openApp}) => {
          await scene.open({page, context, stack, pool, user, openApp});
          await page.evaluate(() => document.fonts.ready);
          await inspectScene(page, {...scene, group});
        },
      );
    }
  }
}
