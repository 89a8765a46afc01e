import {buildWorkbook} from '../builders/buildWorkbook';
import {buildCsvLines} from '../builders/planCsv';
import {openSettingsTab} from '../e2e/support/accountActions';
import {getButton, pressButton} from '../e2e/support/actions';
import {
  importCsvLines,
  pickCsv,
  pickDocument,
  previewCsv,
  readSharedFile,
} from '../e2e/support/fileActions';

const LOG_LINES = [
  'Date,Band,Openers,Venue,City,Rating,Price,Went with,Attended,Genre',
  '24/06/2008,Radiohead,"Bat for Lashes, Liars",Victoria Park,London,10,£42.50,Sam,yes,Rock',
  '13/11/2013,The National,,Alexandra Palace,London,8,£30,Solo,yes,Rock',
  '13/11/2013,Phosphorescent,,Alexandra Palace,London,,,Solo,yes,Folk',
  '02/03/2015,,,Barrowland,Glasgow,6,,,yes,',
  'April 2008,Portishead,,Brixton Academy,London,superb,,Priya,yes,Trip hop',
  '24/06/2008,Radiohead,,Victoria Park,London,,,,yes,Rock',
  '17/08/2019,サカナクション,,日本武道館,東京,9,"¥8,000",,yes,Pop',
  '31/02/2017,The World Is a Beautiful Place & I Am No Longer Afraid to Die,,,Leeds,,,,no,Emo',
];

const LIST_LINES = [
  '## 2014',
  '- 14 March - Low at Bush Hall, London',
  '- 27 June - Glastonbury',
  '  - Arcade Fire',
  '  - Jungle',
  '- that one in the car park with Sam',
  '## 2015',
  '- 3 Oct - Ride with Lush at Scala, London',
];

async function pasteList(page, lines) {
  await pressButton(page, 'Paste a list');
  await page.getByRole('textbox', {name: 'Your shows'}).fill(lines.join('\n'));
  await pressButton(page, 'Read my list');
}

function defineImportScene(name, runSteps, isMain = false) {
  return {
    name,
    isMain,
    async open({page, openApp}) {
      await openApp('/import');
      await page.getByText('Bring your concert log').waitFor();
      await runSteps(page);
    },
  };
}

async function openRowFilter(page, filterName) {
  await previewCsv(page, LOG_LINES);
  await page.getByRole('radio', {name: filterName}).click();
}

async function openExport({page, user, openApp}) {
  await user.addConcerts({});
  await openApp('/export');
  await page.getByText('Take a copy').waitFor();
}

export const scenes = [
  defineImportScene('pick', () => {}, true),
  defineImportScene('pick-error', async page => {
    await pickDocument(page, 'Choose a file', 'gigs.pdf', '%PDF-1.7');
    await page.getByRole('alert').waitFor();
  }),
  defineImportScene('paste', page => pressButton(page, 'Paste a list'), true),
  defineImportScene('paste-error', async page => {
    await pasteList(page, ['Low', 'Wire', 'Ride']);
    await page.getByRole('alert').waitFor();
  }),
  defineImportScene('preview-list', async page => {
    await pasteList(page, LIST_LINES);
    await pressButton(page, 'Preview shows');
    await page.getByText('Ready', {exact: true}).waitFor();
  }),
  defineImportScene('mapping-sheets', async page => {
    const rows = [
      ['Date', 'Band', 'Venue'],
      ['2019-03-14', 'Low', 'Koko'],
      ['2019-06-20', 'Wire', 'The Garage'],
    ];
    const workbook = buildWorkbook({
      Totals: [['Shows', 4]],
      Gigs: rows,
      Festivals: rows,
    });
    await pickDocument(page, 'Choose a file', 'gigs.xlsx', workbook);
    await page.getByText('Which sheet has your shows?').waitFor();
  }),
  defineImportScene('mapping-no-artist', async page => {
    await pickCsv(page, ['Date,Venue,City', '1999-05-18,Earls Court,London']);
    await page.getByText('Artist for every show').waitFor();
  }),
  defineImportScene(
    'mapping',
    async page => {
      await pickCsv(page, LOG_LINES);
      await page.getByText('Match your columns').waitFor();
    },
    true,
  ),
  defineImportScene('mapping-details', async page => {
    await pickCsv(page, LOG_LINES);
    await page
      .getByText('What does each status mean?')
      .scrollIntoViewIfNeeded();
  }),
  defineImportScene('mapping-ambiguous-dates', async page => {
    await pickCsv(page, [
      '03/04/2018,Low,Union Chapel',
      '05/06/2019,Beak,Scala',
    ]);
    await page.getByText('Your dates can be read more than one way').waitFor();
  }),
  defineImportScene('mapping-column', async page => {
    await pickCsv(page, LOG_LINES);
    await pressButton(page, /^Openers/);
    await page.getByText('Split names at').waitFor();
  }),
  defineImportScene('preview', page => previewCsv(page, LOG_LINES), true),
  defineImportScene('preview-free-limit', page =>
    previewCsv(page, buildCsvLines(212)),
  ),
  {
    name: 'preview-large-file',
    async open({page, user, openApp}) {
      await user.grantPremium();
      await openApp('/import');
      await previewCsv(page, buildCsvLines(2000));
      await getButton(page, 'Import 2,000 shows').waitFor();
    },
  },
  defineImportScene('preview-invalid-rows', async page => {
    await openRowFilter(page, 'To fix');
    await page.getByRole('checkbox', {name: 'Row 5'}).click();
  }),
  defineImportScene('preview-duplicates', page =>
    openRowFilter(page, 'Duplicates'),
  ),
  defineImportScene('fix-row', async page => {
    await openRowFilter(page, 'To fix');
    await pressButton(page, 'Fix row 9');
    await pressButton(page, 'Save');
    await page.getByRole('alert').waitFor();
  }),
  {
    name: 'progress',
    async open({page, user, openApp}) {
      await user.grantPremium();
      await openApp('/import');
      await previewCsv(page, buildCsvLines(600));
      // The import waits for a zero timeout after each slice, so this holds it after the second.
      await page.evaluate(() => {
        const {setTimeout} = window;
        window.setTimeout = (callback, delayMs) =>
          delayMs === 0 && document.body.innerText.includes('250 of 600')
            ? 0
            : setTimeout(callback, delayMs || 200);
      });
      await pressButton(page, 'Import 600 shows');
      await page.getByText('500 of 600').waitFor();
    },
  },
  defineImportScene('report', page => importCsvLines(page, LOG_LINES), true),
  defineImportScene('report-nothing-imported', async page => {
    await previewCsv(page, [
      'Date,Artist,Venue',
      '1949,Billie Holiday,Carnegie Hall',
    ]);
    await pressButton(page, 'Finish without importing');
  }),
  defineImportScene('report-after-upgrade', async page => {
    await importCsvLines(page, buildCsvLines(212));
    await pressButton(page, 'Upgrade');
    await pressButton(page, /^Subscribe for/);
    await getButton(page, 'Import the rest').waitFor();
  }),
  defineImportScene('undo', async page => {
    await importCsvLines(page, LOG_LINES);
    await pressButton(page, /^Undo this import/);
    await page.getByText('To remove').waitFor();
  }),
  defineImportScene(
    'history',
    async page => {
      await importCsvLines(page, LOG_LINES);
      await pressButton(page, 'See my shows');
      await openSettingsTab(page);
      await pressButton(page, /^Past imports/);
      await page.getByText('gigs.csv').waitFor();
    },
    true,
  ),
  {
    name: 'history-empty',
    async open({page, openApp}) {
      await openApp('/imports');
      await page.getByText('No imports yet').waitFor();
    },
  },
  {name: 'export', isMain: true, open: openExport},
  {
    name: 'export-restored-offline',
    async open(fixtures) {
      const {page, context} = fixtures;
      await openExport(fixtures);
      const zipBytes = await readSharedFile(page, 'Export archive');
      await context.setOffline(true);
      await pickDocument(page, 'Choose an archive', 'diary.zip', zipBytes);
      await page.getByText('Restored.').scrollIntoViewIfNeeded();
    },
  },
];
