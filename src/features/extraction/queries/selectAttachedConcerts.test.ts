import {createAttachmentDevice} from '../../../../test/app/createAttachmentDevice';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {buildPdfFile} from '../../../../test/builders/buildFiles';
import {selectAttachedConcerts} from './selectAttachedConcerts';

test.each([
  ['ticket.PDF', true],
  ['ticket-2.pdf', false],
])(
  '%s, with the size of a stored ticket.pdf, is attached: %s',
  async (fileName, isAttached) => {
    const {database, addFile} = await createAttachmentDevice();
    const [concertId] = await addConcerts(database, {});
    const storedFile = buildPdfFile('ticket.pdf');
    await addFile(concertId, storedFile, 'ticket');
    const file = {uri: 'picked', fileName, byteCount: storedFile.buffer.length};

    const concertsByUri = await selectAttachedConcerts(
      database,
      [file],
      Date.now(),
    );

    expect(concertsByUri.picked?.id).toBe(isAttached ? concertId : undefined);
  },
);
