import AxeBuilder from '@axe-core/playwright';
import {defineSceneTests} from '../scenes/defineSceneTests';
import {expect} from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

// Polling lets a fade end before its contrast is judged.
defineSceneTests(page =>
  expect
    .poll(() => findViolations(page), {intervals: [500, 5_000]})
    .toEqual([]),
);
