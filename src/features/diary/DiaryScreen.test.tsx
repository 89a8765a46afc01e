import '@shopify/flash-list/jestSetup';
import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {addConcerts} from '../../../test/builders/addConcerts';
import {DiaryScreen} from './DiaryScreen';

const FESTIVAL_DAYS = ['2024-08-16', '2024-08-17'].map(date => ({
  date,
  festivalName: 'Green Man',
}));

const ONE_CONCERT_A_YEAR = range(1990, 2021).map(year => ({
  date: `${year}-05-01`,
  artists: [`Band ${year}`],
}));
// FlashList's Jest setup measures 100 points for a header, and for a block.
const YEAR_HEIGHT = 200;

function scrollPastYears(yearCount) {
  fireEvent.scroll(
    screen.root.find(
      node => node.type === 'RCTScrollView' && !node.props.horizontal,
    ),
    {nativeEvent: {contentOffset: {y: yearCount * YEAR_HEIGHT}}},
  );
}

async function renderDiary(...concertOverrides) {
  const services = await createTestServices();
  await addConcerts(services.database, ...concertOverrides);
  return renderScreen(DiaryScreen, services);
}

test('a long press on a festival selects all its days', async () => {
  await renderDiary(...FESTIVAL_DAYS);

  await userEvent.longPress(
    await screen.findByRole('button', {name: /^Green Man/}),
  );

  expect(await screen.findByText(/^2 .*selected/)).toBeOnTheScreen();
});

test('an empty wall of photos leads to Add photos', async () => {
  const {navigationActions} = await renderDiary({});
  await userEvent.press(screen.getByRole('tab', {name: 'Photos'}));

  await userEvent.press(await screen.findByText('Add your photos'));

  expect(navigationActions).toMatchObject([{payload: {name: 'AddPhotos'}}]);
});

test('scrolling into the next year re-renders no row', async () => {
  await renderDiary(...ONE_CONCERT_A_YEAR);
  const initialProps = (await screen.findByText('Band 2017')).props;

  scrollPastYears(2);
  await screen.findByRole('slider', {value: {now: 2018}});

  expect(screen.getByText('Band 2017').props === initialProps).toBe(true);
});

test('a recycled block hides its previous concerts while it loads', async () => {
  await renderDiary(...ONE_CONCERT_A_YEAR);
  await screen.findByText('Band 2020');

  scrollPastYears(20);

  expect(screen.queryAllByText(/^Band/)).toHaveLength(0);
  expect(await screen.findByText('Band 2000')).toBeOnTheScreen();
});
