// A component that re-renders gives its elements new props objects, so these tests compare them by identity.
import '@shopify/flash-list/jestSetup';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {delay, noop} from 'es-toolkit';
import {useState} from 'react';
import {parseLogText} from '@stublight/domain/csvImport/formats/parseLogText';
import {createTestServices, renderScreen} from '../test/app/renderScreen';
import {addConcerts} from '../test/builders/addConcerts';
import {addSetlist} from '../test/builders/addSetlist';
import {
  buildConcertInput,
  buildRelativeSchedule,
  LEEDS_VENUE,
} from '../test/builders/buildConcertInput';
import {findEntityId} from '../test/builders/entityRecords';
import {DateSheet} from './components/dates/DateSheet';
import {NamePicker} from './components/forms/NamePicker';
import {MergeArtistScreen} from './features/artistsAndVenues/MergeArtistScreen';
import {VenuePicker} from './features/bulkEdit/components/VenuePicker';
import {AskHistoryScreen} from './features/chat/AskHistoryScreen';
import {MorningAfterScreen} from './features/concertDay/MorningAfterScreen';
import {ConcertDetailScreen} from './features/concertDetail/ConcertDetailScreen';
import {AddConcertScreen} from './features/concertForm/AddConcertScreen';
import {PasteLineupSheet} from './features/concertForm/components/PasteLineupSheet';
import {Recommendations} from './features/discover/components/Recommendations';
import {ConcertPickerSheet} from './features/extraction/components/ConcertPickerSheet';
import {EntityFilterSheet} from './features/filters/components/EntityFilterSheet';
import {MappingStep} from './features/import/components/MappingStep';
import {createImportDraft} from './features/import/importDraft';
import {ArtistMatchScreen} from './features/music/ArtistMatchScreen';
import {PasteSetlistSheet} from './features/setlists/components/PasteSetlistSheet';
import {SetlistEditorScreen} from './features/setlists/SetlistEditorScreen';
import {CurrencyPicker} from './features/settings/components/CurrencyPicker';
import {AddToWishlistSheet} from './features/wishlist/AddToWishlistSheet';

const OPEN_SHEET = {isOpen: true, onClose: noop};

let services;

beforeEach(async () => {
  services = await createTestServices({isPremium: true, isOnline: true});
});

const renderElement = element => renderScreen(() => element, services);
const typeText = (label, text) =>
  userEvent.type(screen.getByLabelText(label), text);
const findProps = async text => (await screen.findByText(text)).props;
const waitForRemoval = text =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

function mockResponse(path, body) {
  fetch.mockImplementation(async url =>
    url.includes(path)
      ? Response.json(body)
      : new Response(null, {status: 503}),
  );
}

describe('a keystroke that narrows a list re-renders no row that stays', () => {
  beforeEach(() =>
    addConcerts(
      services.database,
      {artists: ['Sigur Rós'], companions: ['Sam'], venue: {name: 'Scala'}},
      {
        artists: ['Sigur Rós'],
        companions: ['Sam'],
        venue: {name: 'Scala'},
        date: '2010',
      },
      {
        artists: ['Sia'],
        companions: ['Sara'],
        venue: {name: 'Stylus'},
        date: '2009',
      },
    ),
  );

  test('in the wishlist sheet', async () => {
    await renderElement(<AddToWishlistSheet {...OPEN_SHEET} />);
    await typeText("Artist's name", 'Si');
    const initialProps = await findProps('Sigur Rós');

    await typeText("Artist's name", 'g');
    await waitForRemoval('Sia');

    expect((await findProps('Sigur Rós')) === initialProps).toBe(true);
  });

  test('in the name picker', async () => {
    await renderElement(<NamePicker field="companion" onSelect={noop} />);
    const initialProps = await findProps('Sam');

    await typeText('Find a friend', 'Sam');
    await waitForRemoval('Sara');

    expect((await findProps('Sam')) === initialProps).toBe(true);
  });

  test('in the artist filter', async () => {
    await renderElement(
      <EntityFilterSheet {...OPEN_SHEET} table="artists" title="Artist" />,
    );
    const initialProps = await findProps('Sigur Rós');

    await typeText('Find an artist', 'Sigur');
    await waitForRemoval('Sia');

    expect((await findProps('Sigur Rós')) === initialProps).toBe(true);
  });

  test('in the concert picker', async () => {
    await renderElement(<ConcertPickerSheet {...OPEN_SHEET} onSelect={noop} />);
    const initialProps = await findProps('Sia');

    await typeText('Search your shows', 'Sia');
    await waitForRemoval('Sigur Rós');

    expect((await findProps('Sia')) === initialProps).toBe(true);
  });

  test('in the merge targets', async () => {
    await addConcerts(services.database, {artists: ['Low']});
    const artistId = await findEntityId(services.database, 'artists', 'Low');
    await renderScreen(MergeArtistScreen, services, {artistId});
    const initialProps = await findProps('Sigur Rós');

    await typeText('Find an artist', 'Sigur');
    await waitForRemoval('Sia');

    expect((await findProps('Sigur Rós')) === initialProps).toBe(true);
  });

  test("in the form's venue suggestions", async () => {
    await renderScreen(AddConcertScreen, services);
    await typeText('Venue', 'S');
    const initialProps = await findProps('Scala');

    await typeText('Venue', 'ca');
    await waitForRemoval('Stylus');

    expect((await findProps('Scala')) === initialProps).toBe(true);
  });
});

describe('a keystroke re-renders', () => {
  test('no city suggestion', async () => {
    mockResponse('/places/search', {
      places: [{...LEEDS_VENUE, placeId: null, name: 'Leeds', region: ''}],
    });
    await renderElement(<VenuePicker onSelect={noop} />);
    await typeText('Venue name', 'X');
    await typeText('City', 'Le');
    const initialProps = await findProps('Leeds');

    await typeText('City', 'e');

    expect((await findProps('Leeds')) === initialProps).toBe(true);
  });

  test('no match from the catalogue', async () => {
    mockResponse('/music/artists', [
      {catalogId: '1', name: 'Low Roar', imageUrl: null, genre: null},
    ]);
    await addConcerts(services.database, {artists: ['Low']});
    const artistId = await findEntityId(services.database, 'artists', 'Low');
    await renderScreen(ArtistMatchScreen, services, {artistId});
    const initialProps = await findProps('Low Roar');

    await typeText('Search Apple Music', ' R');

    expect((await findProps('Low Roar')) === initialProps).toBe(true);
  });

  test.each([
    ['Festival', 'Wolf Alice'],
    ['Went with', 'Sam'],
  ])('no row of the form, from its "%s" field', async (label, text) => {
    const values = buildConcertInput({
      festivalName: 'Green',
      companions: ['Sam'],
    });
    await renderScreen(AddConcertScreen, services, {draft: {values}});
    const initialProps = await findProps(text);

    await typeText(label, 'Man');

    expect((await findProps(text)) === initialProps).toBe(true);
  });

  test('no earlier artist of a pasted lineup', async () => {
    await renderElement(<PasteLineupSheet {...OPEN_SHEET} onAdd={noop} />);
    await typeText('One act on each line', 'Low\n');
    const initialProps = await findProps('Low');

    await typeText('One act on each line', 'Pulp');

    expect((await findProps('Low')) === initialProps).toBe(true);
  });

  test('no earlier song of a pasted setlist', async () => {
    await renderElement(
      <PasteSetlistSheet
        {...OPEN_SHEET}
        initialText={'Silk\n'}
        existingSongs={[]}
      />,
    );
    const initialProps = await findProps('Silk');

    await typeText('Setlist text', 'Bros');

    expect((await findProps('Silk')) === initialProps).toBe(true);
  });

  test.each([
    ['song', 'Bros'],
    ['suggestion', 'Silk'],
  ])('no %s of the setlist editor', async (_, title) => {
    const [earlierId, concertId] = await addConcerts(
      services.database,
      {date: '2010'},
      {},
    );
    await addSetlist(services.database, earlierId, 'Silk');
    await addSetlist(services.database, concertId, 'Bros');
    await renderScreen(SetlistEditorScreen, services, {concertId});
    await screen.findByText('Silk');
    const initialProps = await findProps(title);

    await typeText('Add a song', 'Si');

    expect((await findProps(title)) === initialProps).toBe(true);
  });

  test("no song above the morning after's note", async () => {
    const [concertId] = await addConcerts(services.database, {});
    await addSetlist(services.database, concertId, 'Silk');
    await renderScreen(MorningAfterScreen, services, {concertId});
    const initialProps = await findProps('Silk');

    await typeText('Note', 'Loud');

    expect((await findProps('Silk')) === initialProps).toBe(true);
  });

  test('no suggested question', async () => {
    await addConcerts(services.database, {});
    await renderScreen(AskHistoryScreen, services);
    await screen.findByText('When did I last see Wolf Alice?');
    const initialProps = await findProps('Who have I seen most?');

    await typeText('Ask about your shows', 'Who');

    expect((await findProps('Who have I seen most?')) === initialProps).toBe(
      true,
    );
  });

  test('no column of an imported file', async () => {
    const sheets = [parseLogText('Date,Band\n2019-03-14,Low')];
    function MappingScreen() {
      const [draft, setDraft] = useState(() =>
        createImportDraft({fileName: 'shows.csv', sheets}, 'GBP'),
      );
      return <MappingStep draft={draft} onDraftChange={setDraft} />;
    }
    await renderScreen(MappingScreen, services);
    const initialProps = await findProps('Band');

    await typeText('Venue for every show', 'Koko');

    expect((await findProps('Band')) === initialProps).toBe(true);
  });

  test('no common currency', async () => {
    await renderElement(<CurrencyPicker />);
    const initialProps = await findProps('EUR');

    await typeText('Another currency', 'NO');

    expect((await findProps('EUR')) === initialProps).toBe(true);
  });
});

describe("a minute's tick re-renders", () => {
  const START_MS = Date.parse('2026-06-10T12:00Z');
  const NEXT_MINUTE_MS = Date.parse('2026-06-10T12:01Z');
  /** Longer than the interval at which each subscriber polls the clock. */
  const TICK_DELAY_MS = 1_500;

  async function advanceOneMinute() {
    Date.now.mockReturnValue(NEXT_MINUTE_MS);
    await act(() => delay(TICK_DELAY_MS));
  }

  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  });

  test("no row of the form's lineup", async () => {
    await renderScreen(AddConcertScreen, services, {
      draft: {values: buildConcertInput()},
    });
    const initialProps = await findProps('Wolf Alice');

    await advanceOneMinute();

    expect((await findProps('Wolf Alice')) === initialProps).toBe(true);
  });

  test('no day of the calendar', async () => {
    await renderElement(
      <DateSheet {...OPEN_SHEET} title="Date" date="2026-06-10" />,
    );
    const initialProps = await findProps('15');

    await advanceOneMinute();

    expect((await findProps('15')) === initialProps).toBe(true);
  });

  test('no recommendation', async () => {
    await addConcerts(services.database, {
      artists: ['Low', 'Mitski'],
      rating: 5,
    });
    await renderElement(<Recommendations />);
    const initialProps = await findProps('Mitski');

    await advanceOneMinute();

    expect((await findProps('Mitski')) === initialProps).toBe(true);
  });

  test('no reminder', async () => {
    const [concertId] = await addConcerts(
      services.database,
      buildRelativeSchedule(100),
    );
    await renderScreen(ConcertDetailScreen, services, {concertId});
    const initialProps = await findProps(/· Default$/);

    await advanceOneMinute();

    expect((await findProps(/· Default$/)) === initialProps).toBe(true);
  });
});
