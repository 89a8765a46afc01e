import {buildPlanOffers} from './buildPlanOffers';

const YEARLY = {id: 'app.stublight.premium.yearly', price: 19.99};
const MONTHLY = {id: 'app.stublight.premium.monthly', price: 2.99};

test('puts the yearly plan first, with its saving rounded down', () => {
  expect(buildPlanOffers([MONTHLY, YEARLY])).toMatchObject([
    {plan: 'yearly', savingPercent: 44},
    {plan: 'monthly', savingPercent: 0},
  ]);
});

test('claims no saving without a monthly price', () => {
  expect(buildPlanOffers([YEARLY])).toMatchObject([{savingPercent: 0}]);
});

test('claims no saving when the yearly plan costs more', () => {
  expect(
    buildPlanOffers([{...YEARLY, price: 40}, MONTHLY])[0].savingPercent,
  ).toBe(0);
});
