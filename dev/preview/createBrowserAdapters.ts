import {noop} from 'es-toolkit';
import type {PlatformAdapters} from '../../src/platform/PlatformAdapters';
import {BrowserMapView} from './adapters/BrowserMapView';
import {BrowserPdfView} from './adapters/BrowserPdfView';
import {browserSecureStorage} from './adapters/browserSecureStorage';
import {BrowserWebView} from './adapters/BrowserWebView';
import {createBrowserAudioPlayer} from './adapters/createBrowserAudioPlayer';
import {createBrowserBilling} from './adapters/createBrowserBilling';
import {createBrowserCrashReporter} from './adapters/createBrowserCrashReporter';
import {createBrowserDocumentPicker} from './adapters/createBrowserDocumentPicker';
import {createBrowserEventEditor} from './adapters/createBrowserEventEditor';
import {createBrowserFileInbox} from './adapters/createBrowserFileInbox';
import {createBrowserFileStorage} from './adapters/createBrowserFileStorage';
import {createBrowserFileTransfer} from './adapters/createBrowserFileTransfer';
import {createBrowserIdentityProvider} from './adapters/createBrowserIdentityProvider';
import {createBrowserImagePicker} from './adapters/createBrowserImagePicker';
import {createBrowserImageResizer} from './adapters/createBrowserImageResizer';
import {createBrowserNotifier} from './adapters/createBrowserNotifier';
import {createBrowserShareSheet} from './adapters/createBrowserShareSheet';
import {createBrowserSnapshotPublisher} from './adapters/createBrowserSnapshotPublisher';
import {createBrowserSystemContrast} from './adapters/createBrowserSystemContrast';
import {createBrowserViewCapture} from './adapters/createBrowserViewCapture';
import {createBrowserZipArchiver} from './adapters/createBrowserZipArchiver';
import {getBrowserDeviceInfo} from './adapters/getBrowserDeviceInfo';
import {loadBrowserDatabase} from './adapters/loadBrowserDatabase';
import {PhoneSafeAreaProvider} from './adapters/PhoneSafeAreaProvider';

export async function createBrowserAdapters(): Promise<PlatformAdapters> {
  return {
    createDatabaseAdapter: await loadBrowserDatabase(),
    hideLaunchScreen: noop,
    deviceInfo: getBrowserDeviceInfo(),
    secureStorage: browserSecureStorage,
    haptics: {playSelection: noop, playSuccess: noop},
    display: {setScanModeEnabled: noop, setColorScheme: noop},
    systemContrast: createBrowserSystemContrast(),
    fileInbox: createBrowserFileInbox(),
    fileStorage: createBrowserFileStorage(),
    fileTransfer: createBrowserFileTransfer(),
    imagePicker: createBrowserImagePicker(),
    documentPicker: createBrowserDocumentPicker(),
    imageResizer: createBrowserImageResizer(),
    shareSheet: createBrowserShareSheet(),
    eventEditor: createBrowserEventEditor(),
    viewCapture: createBrowserViewCapture(),
    zipArchiver: createBrowserZipArchiver(),
    audioPlayer: createBrowserAudioPlayer(),
    notifier: createBrowserNotifier(),
    snapshotPublisher: createBrowserSnapshotPublisher(),
    billing: createBrowserBilling(),
    identityProvider: createBrowserIdentityProvider(),
    crashReporter: createBrowserCrashReporter(),
    SafeAreaProvider: PhoneSafeAreaProvider,
    PdfView: BrowserPdfView,
    WebView: BrowserWebView,
    MapView: BrowserMapView,
  };
}
