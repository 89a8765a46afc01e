import {loadConcertPlanner} from '../../src/database/mutations/createConcert';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {buildConcertInput} from './buildConcertInput';

/** Saves one concert for each set of `buildConcertInput` overrides, and returns their ids. */
export async function addConcerts(database, ...inputOverrides) {
  const nowMs = Date.now();
  const inputs = inputOverrides.map(overrides => buildConcertInput(overrides));
  const planConcert = await loadConcertPlanner(database, inputs, nowMs);
  const plans = inputs.map(input => planConcert(input));
  await writeChanges(database, nowMs, () =>
    plans.flatMap(plan => plan.changes),
  );
  return plans.map(plan => plan.concertId);
}
