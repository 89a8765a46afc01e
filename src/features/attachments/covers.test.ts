import {createAttachmentDevice} from '../../../test/app/createAttachmentDevice';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildCapturedPhoto} from '../../../test/builders/buildFiles';
import {editConcertFields} from '../../database/mutations/updateConcert';
import {selectConcert} from '../../database/queries/concertQueries';

let device;
let concertId;

beforeEach(async () => {
  device = await createAttachmentDevice();
  [concertId] = await addConcerts(device.database, {});
});

async function addImage(name, kind) {
  await device.addFile(
    concertId,
    {...(await buildCapturedPhoto('2024-11-23 21:00')), name},
    kind,
  );
}

async function selectCoverName() {
  return (await selectConcert(device.database, concertId, Date.now())).cover
    ?.fileName;
}

test('the first photo is the cover', async () => {
  await addImage('first.jpg');
  await addImage('second.jpg');

  expect(await selectCoverName()).toBe('first.jpg');
});

test('a chosen photo replaces it', async () => {
  await addImage('first.jpg');
  await addImage('second.jpg');
  const [, second] = await device.listAttachments(concertId);

  await editConcertFields(
    device.database,
    concertId,
    {coverAttachmentId: second.id},
    Date.now(),
  );

  expect(await selectCoverName()).toBe('second.jpg');
});

test('a ticket is no cover unless it is chosen', async () => {
  await addImage('ticket.jpg', 'ticket');

  expect(await selectCoverName()).toBeUndefined();
});
