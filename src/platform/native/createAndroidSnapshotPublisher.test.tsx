import {EMPTY_SNAPSHOT} from '@stublight/domain/widgets/diarySnapshot';

const START_AT = Date.parse('2030-01-15T19:30Z');
const EXPIRES_AT = Date.parse('2030-01-15T20:30Z');
const SNAPSHOT = {
  ...EMPTY_SNAPSHOT,
  concerts: [
    {
      url: 'stublight://concert/concert-1',
      title: 'Wolf Alice',
      venueName: 'Brudenell Social Club',
      dateText: 'Tue 15 Jan · 19:30',
      countdownStartAt: 0,
      startAt: START_AT,
      expiresAt: EXPIRES_AT,
    },
  ],
};

/** Runs the widget library over a fake of its native module, which it reads on import. */
async function publishToWidget(height) {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(START_AT);
  const {AppRegistry, NativeModules, Platform} =
    jest.requireActual('react-native');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const drawWidgetById = jest.fn();
  const firstDraw = new Promise(resolve =>
    drawWidgetById.mockImplementation(resolve),
  );
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    drawWidgetById,
    getWidgetInfo: async () => [{height}],
  };
  const {createAndroidSnapshotPublisher} = jest.requireActual(
    './createAndroidSnapshotPublisher',
  );
  const {renderAndroidWidget} = jest.requireActual(
    '../../features/widgets/renderAndroidWidget',
  );
  await createAndroidSnapshotPublisher(renderAndroidWidget).publishSnapshot(
    SNAPSHOT,
  );
  await firstDraw;
  const [, getHeadlessTask] = registerHeadlessTask.mock.lastCall;
  return {
    getTree: () => drawWidgetById.mock.lastCall[0].dark,
    runSystemUpdate: () =>
      getHeadlessTask()({widgetAction: 'WIDGET_UPDATE', height}),
  };
}

function listTexts({props, children}) {
  return props.text ?? children.flatMap(listTexts);
}

test('draws the artist, the venue, the date and the countdown at the smallest size', async () => {
  const {getTree} = await publishToWidget(110);

  expect(listTexts(getTree())).toEqual([
    'Wolf Alice',
    'Brudenell Social Club',
    'Tue 15 Jan · 19:30',
    'On now',
  ]);
});

test('opens the concert on a press', async () => {
  const {getTree} = await publishToWidget(200);

  expect(getTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: {uri: 'stublight://concert/concert-1'},
  });
});

test('drops an expired concert on a system update', async () => {
  const {getTree, runSystemUpdate} = await publishToWidget(200);
  Date.now.mockReturnValue(EXPIRES_AT);

  await runSystemUpdate();

  expect(listTexts(getTree())).toEqual([
    'STUBLIGHT',
    'Nothing booked',
    'Add a show',
  ]);
});
