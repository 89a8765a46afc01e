import {range} from 'es-toolkit';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {
  buildPdfFile,
  buildPhotoFile,
  buildTextFile,
} from '../builders/buildFiles';
import {getButton, pressButton} from '../e2e/support/actions';
import {
  addConcertWithSetlists,
  attachFiles,
  uploadAttachments,
} from '../e2e/support/mediaActions';
import {setStoredBytes} from '../server/testFiles';

const ARTISTS = [
  'Fontaines D.C.',
  '東京事変',
  'The World Is a Beautiful Place & I Am No Longer Afraid to Die',
];
const SETLIST_TEXT = `1. Romance
2. Jackie Down the Line
3. Televised Mind
(Restarted after a power cut)
4. In ár gCroíthe go deo
Encore
5. Starburster`;

function scrollToSection(page, name) {
  return page.getByRole('heading', {name}).evaluate(heading => {
    heading.style.scrollMarginTop = '140px';
    heading.scrollIntoView();
  });
}

async function openSetlistConcert({page, user, openApp}) {
  await addConcertWithSetlists(
    user,
    {artists: ARTISTS, date: '2022'},
    'Jackie Down the Line\nTelevised Mind\nIn ár gCroíthe go deo\nBig\nI Love You\nBoys in the Better Land',
  );
  const concertId = await addConcertWithSetlists(
    user,
    {artists: ARTISTS},
    SETLIST_TEXT,
    '群青日和\n閃光少女',
  );
  await openApp(`/concert/${concertId}`);
  await scrollToSection(page, 'Setlist');
}

async function openSetlistEditor(fixtures) {
  await openSetlistConcert(fixtures);
  await pressButton(fixtures.page, 'Edit setlist');
  await getButton(fixtures.page, '1, Romance').waitFor();
}

async function openGalleryConcert(fixtures) {
  const [concertId] = await fixtures.user.addConcerts({});
  await uploadAttachments(fixtures, concertId, {
    ticket: [buildPdfFile()],
    photo: await Promise.all(
      range(6).map(index => buildPhotoFile(`IMG_${index}.jpg`)),
    ),
    document: [
      {
        ...buildPdfFile('Tour programme and venue map.pdf'),
        buffer: Buffer.from('%PDF-truncated'),
      },
    ],
  });
  await fixtures.openApp(`/concert/${concertId}`);
  await scrollToSection(fixtures.page, 'Photos and tickets');
}

async function openViewer(fixtures, tileName = /^Photo, IMG_1/) {
  await openGalleryConcert(fixtures);
  await pressButton(fixtures.page, 'See all 6');
  await pressButton(fixtures.page, tileName);
}

async function openEmptyAttachments({page, user, openApp}) {
  await user.addConcerts(buildRelativeSchedule(72));
  await openApp();
  await pressButton(page, /^(Add ticket|Ticket)$/);
  await page.getByText('Nothing here yet').waitFor();
}

async function attachPhotoAtStorageLimit(fixtures) {
  await setStoredBytes(fixtures.pool, fixtures.user.id, 50 * 1024 ** 3);
  await openEmptyAttachments(fixtures);
  await attachFiles(fixtures.page, 'Ticket image', [await buildPhotoFile()]);
  await getButton(fixtures.page, 'View').waitFor();
}

export const scenes = [
  {name: 'setlist-section', isMain: true, open: openSetlistConcert},
  {
    name: 'setlist-first-concert',
    async open({page, user, openApp}) {
      const titles = range(22).map(index => `Song ${index + 1}`);
      const concertId = await addConcertWithSetlists(
        user,
        {},
        titles.join('\n'),
      );
      await openApp(`/concert/${concertId}`);
      await scrollToSection(page, 'Setlist');
    },
  },
  {name: 'setlist-editor', isMain: true, open: openSetlistEditor},
  {
    name: 'setlist-empty',
    async open(fixtures) {
      await openSetlistEditor(fixtures);
      await fixtures.page.getByRole('radio', {name: 'The World'}).click();
      await fixtures.page.getByText('No songs yet').waitFor();
    },
  },
  {
    name: 'setlist-song',
    isMain: true,
    async open(fixtures) {
      await openSetlistEditor(fixtures);
      await pressButton(fixtures.page, /^3, Televised Mind/);
    },
  },
  {
    name: 'setlist-paste',
    async open(fixtures) {
      await openSetlistEditor(fixtures);
      await pressButton(fixtures.page, 'Paste a setlist');
      await fixtures.page.getByLabel('Setlist text').fill(SETLIST_TEXT);
    },
  },
  {name: 'attachments-section', open: openGalleryConcert},
  {
    name: 'attachments',
    isMain: true,
    async open(fixtures) {
      await openGalleryConcert(fixtures);
      await pressButton(fixtures.page, 'See all 6');
    },
  },
  {name: 'attachments-empty', open: openEmptyAttachments},
  {
    name: 'attachments-add',
    async open(fixtures) {
      await openEmptyAttachments(fixtures);
      await pressButton(fixtures.page, 'Add photos or tickets');
    },
  },
  {
    name: 'attachments-camera-denied',
    async open(fixtures) {
      await openEmptyAttachments(fixtures);
      await fixtures.page.evaluate(() =>
        localStorage.setItem('cameraPermission', 'denied'),
      );
      await pressButton(fixtures.page, 'Add photos or tickets');
      await pressButton(fixtures.page, 'Take a photo');
      await fixtures.page.getByText('Camera access is off').waitFor();
    },
  },
  {
    name: 'attachments-refused-and-failed',
    async open(fixtures) {
      await fixtures.page.route('**/api/files/*', route =>
        route.fulfill({status: 500}),
      );
      await openEmptyAttachments(fixtures);
      await attachFiles(fixtures.page, 'Ticket image', [
        await buildPhotoFile(),
        buildTextFile('notes.jpg'),
      ]);
      await getButton(fixtures.page, 'Try again').waitFor();
    },
  },
  {name: 'attachments-storage-full', open: attachPhotoAtStorageLimit},
  {
    name: 'sync-storage-full',
    async open(fixtures) {
      await attachPhotoAtStorageLimit(fixtures);
      await pressButton(fixtures.page, 'View');
      await fixtures.page.getByText('50 GB of 50 GB').waitFor();
    },
  },
  {
    name: 'viewer',
    isMain: true,
    async open(fixtures) {
      await openViewer(fixtures);
      await fixtures.page.getByRole('img', {name: 'IMG_1.jpg'}).waitFor();
    },
  },
  {
    name: 'viewer-menu',
    async open(fixtures) {
      await openViewer(fixtures);
      await pressButton(fixtures.page, 'More');
    },
  },
  {
    name: 'viewer-pdf',
    async open(fixtures) {
      await openViewer(fixtures, /^Ticket, /);
      await fixtures.page.getByRole('img', {name: 'page 1'}).waitFor();
    },
  },
  {
    name: 'viewer-unreadable',
    async open(fixtures) {
      await openViewer(fixtures, /^Document, /);
      await fixtures.page.getByText("Can't show this file").waitFor();
    },
  },
  {
    name: 'viewer-loading',
    async open(fixtures) {
      await fixtures.page.route(/variant=original/, () => {});
      await openGalleryConcert(fixtures);
      await pressButton(fixtures.page, /^Photo, IMG_1/);
      await fixtures.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'viewer-offline',
    async open(fixtures) {
      await openGalleryConcert(fixtures);
      await fixtures.context.setOffline(true);
      await pressButton(fixtures.page, /^Document, /);
      await fixtures.page
        .getByRole('heading', {name: "You're offline"})
        .last()
        .waitFor();
    },
  },
];
