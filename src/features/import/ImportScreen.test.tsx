import {screen, userEvent} from '@testing-library/react-native';
import {createTestServices, renderScreen} from '../../../test/app/renderScreen';
import {buildWorkbook} from '../../../test/builders/buildWorkbook';
import {buildCsvLines} from '../../../test/builders/planCsv';
import {ImportScreen} from './ImportScreen';

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

/** Opens the screen as another app does with a file. */
async function openFile(content) {
  const services = await createTestServices();
  const file = {uri: 'file:///cache/gigs', fileName: 'gigs'};
  await services.platform.fileStorage.writeText(file.uri, content);
  await renderScreen(ImportScreen, services, {file});
}

test('previews a pasted list', async () => {
  await renderScreen(ImportScreen, await createTestServices());
  await pressButton('Paste a list');

  await userEvent.paste(
    screen.getByLabelText('Your shows'),
    '14 March 2014 - Low at Koko',
  );
  await pressButton('Read my list');
  await pressButton('Preview shows');

  expect(
    await screen.findByLabelText(/^Row 1, Low, .+ · Koko/),
  ).toBeOnTheScreen();
});

test('previews the sheet that the user chooses', async () => {
  const header = ['Date', 'Artist', 'Venue'];
  await openFile(
    buildWorkbook({
      Home: [header, ['2014', 'Low', 'Koko']],
      Abroad: [header, ['2015', 'Beak', 'Vega']],
    }),
  );

  await userEvent.press(await screen.findByRole('radio', {name: 'Abroad'}));
  await pressButton('Preview shows');

  expect(
    await screen.findByLabelText(/^Row 2, Beak, .+ · Vega/),
  ).toBeOnTheScreen();
});

test('gives every row the artist that the user types', async () => {
  await openFile('Date,Venue\n2014,Koko');

  await userEvent.paste(
    await screen.findByLabelText('Artist for every show'),
    'Low',
  );
  await pressButton('Preview shows');

  expect(
    await screen.findByLabelText(/^Row 2, Low, .+ · Koko/),
  ).toBeOnTheScreen();
});

test("shows a free account the whole file's totals", async () => {
  await openFile([...buildCsvLines(60), '2003,Band 1,Koko'].join('\n'));

  await pressButton('Preview shows');

  expect(
    await screen.findByText('61 shows, 60 artists since 2003'),
  ).toBeOnTheScreen();
});
