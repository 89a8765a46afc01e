import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {selectSuggestionFacts} from './selectSuggestionFacts';

test.each([
  [{rating: 4}, {hasFiveStarConcert: false, hasPrices: false}],
  [{rating: 5}, {hasFiveStarConcert: true}],
  [{priceMinorUnits: 1500, currency: 'GBP'}, {hasPrices: true}],
])('a concert with %j gives %j', async (overrides, expected) => {
  const database = await createMemoryDatabase();
  await addConcerts(database, overrides);

  expect(await selectSuggestionFacts(database, Date.now())).toMatchObject(
    expected,
  );
});
