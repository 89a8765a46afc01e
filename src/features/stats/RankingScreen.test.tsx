import '@shopify/flash-list/jestSetup';
import {screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {RankingScreen} from './RankingScreen';

test('gives equal counts the same rank', async () => {
  const services = await createTestServices();
  await addConcerts(
    services.database,
    {artists: ['Low', 'Pulp', 'Ride', 'Suede'], date: '2010'},
    {artists: ['Low', 'Pulp', 'Ride'], date: '2011'},
    {artists: ['Low'], date: '2012'},
  );

  await renderScreen(RankingScreen, services, {kind: 'artists', year: null});

  const ranks = await screen.findAllByText(/^0\d$/);
  expect(ranks.map(rank => rank.props.children)).toEqual([
    '01',
    '02',
    '02',
    '04',
  ]);
});
