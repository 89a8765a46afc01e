import {addConcerts} from '../builders/addConcerts';
import {createTestServices} from './renderScreen';

export function buildScanReply(artistName, date) {
  const lineup = [
    {artist: {name: artistName}, role: 'headliner', wasSeen: true},
  ];
  return {values: {lineup, date}, uncertainFields: []};
}

/**
 * Returns online services whose diary holds Glass Harbour on 2019-06-14. Each
 * upload gets the next of `replies`, of which one with a `code` is an error.
 */
export async function createScanServices(
  replies,
  {remainingCount = null} = {},
) {
  const services = await createTestServices({isOnline: true});
  const {database, platform} = services;
  const [concertId] = await addConcerts(database, {
    artists: ['Glass Harbour'],
    date: '2019-06-14',
  });
  platform.fileTransfer.uploadFile = jest.fn(async () => {
    const reply = replies.shift() ?? (await new Promise(() => {}));
    return {
      status: reply.code ? 422 : 200,
      bodyText: JSON.stringify({message: '', ...reply}),
    };
  });
  fetch.mockImplementation(async () =>
    Response.json({
      remainingCount:
        remainingCount &&
        remainingCount - platform.fileTransfer.uploadFile.mock.calls.length,
    }),
  );
  const addPdf = fileName => ({
    ...platform.fileStorage.addTemporaryFile(fileName, `%PDF-1.4 ${fileName}`),
    format: 'pdf',
  });
  return {services, concertId, addPdf};
}
