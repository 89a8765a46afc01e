import {createMemoryDatabaseAdapterFactory} from '../../dev/database/createMemoryDatabase';
import {PhoneSafeAreaProvider} from '../../dev/preview/adapters/PhoneSafeAreaProvider';
import {createFakeAudioPlayer} from './createFakeAudioPlayer';
import {createFakeBilling} from './createFakeBilling';
import {createFakeCrashReporter} from './createFakeCrashReporter';
import {createFakeDocumentPicker} from './createFakeDocumentPicker';
import {createFakeFileInbox} from './createFakeFileInbox';
import {createFakeFileStorage} from './createFakeFileStorage';
import {createFakeFileTransfer} from './createFakeFileTransfer';
import {createFakeIdentityProvider} from './createFakeIdentityProvider';
import {createFakeImagePicker} from './createFakeImagePicker';
import {createFakeImageResizer} from './createFakeImageResizer';
import {createFakeNotifier} from './createFakeNotifier';
import {createFakeShareSheet} from './createFakeShareSheet';
import {createFakeSnapshotPublisher} from './createFakeSnapshotPublisher';
import {createFakeViewCapture} from './createFakeViewCapture';
import {createFakeZipArchiver} from './createFakeZipArchiver';
import {FakeMapView} from './FakeMapView';
import {FakePdfView} from './FakePdfView';
import {FakeWebView} from './FakeWebView';

export async function createFakeAdapters() {
  const secureItems = new Map();
  const fileStorage = createFakeFileStorage();
  return {
    createDatabaseAdapter: await createMemoryDatabaseAdapterFactory(),
    hideLaunchScreen: jest.fn(),
    deviceInfo: {
      deviceName: 'Test phone',
      locale: 'en-GB',
      countryCode: 'GB',
      currency: 'GBP',
      usesMetricSystem: true,
      uses24HourClock: true,
    },
    secureStorage: {
      getItem: async key => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
    },
    haptics: {playSelection: jest.fn(), playSuccess: jest.fn()},
    display: {setScanModeEnabled: jest.fn(), setColorScheme: jest.fn()},
    systemContrast: {subscribe: () => jest.fn()},
    fileInbox: createFakeFileInbox(),
    fileStorage,
    fileTransfer: createFakeFileTransfer(fileStorage),
    imagePicker: createFakeImagePicker(),
    documentPicker: createFakeDocumentPicker(),
    imageResizer: createFakeImageResizer(fileStorage),
    shareSheet: createFakeShareSheet(),
    eventEditor: {openEditor: jest.fn().mockResolvedValue(true)},
    viewCapture: createFakeViewCapture(),
    zipArchiver: createFakeZipArchiver(fileStorage),
    audioPlayer: createFakeAudioPlayer(),
    notifier: createFakeNotifier(),
    snapshotPublisher: createFakeSnapshotPublisher(),
    billing: createFakeBilling(),
    identityProvider: createFakeIdentityProvider(),
    crashReporter: createFakeCrashReporter(),
    SafeAreaProvider: PhoneSafeAreaProvider,
    PdfView: FakePdfView,
    WebView: FakeWebView,
    MapView: FakeMapView,
  };
}
