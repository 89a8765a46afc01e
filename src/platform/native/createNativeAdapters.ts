import BootSplash from 'react-native-bootsplash';
import EncryptedStorage from 'react-native-encrypted-storage';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {PlatformAdapters} from '../PlatformAdapters';
import type {SystemPresentation} from '../SystemPresentation';
import {createNativeAudioPlayer} from './createNativeAudioPlayer';
import {createNativeBilling} from './createNativeBilling';
import {createNativeCrashReporter} from './createNativeCrashReporter';
import {createNativeDatabaseAdapter} from './createNativeDatabaseAdapter';
import {createNativeDisplay} from './createNativeDisplay';
import {createNativeDocumentPicker} from './createNativeDocumentPicker';
import {createNativeEventEditor} from './createNativeEventEditor';
import {createNativeFileInbox} from './createNativeFileInbox';
import {createNativeFileStorage} from './createNativeFileStorage';
import {createNativeFileTransfer} from './createNativeFileTransfer';
import {createNativeHaptics} from './createNativeHaptics';
import {createNativeIdentityProvider} from './createNativeIdentityProvider';
import {createNativeImagePicker} from './createNativeImagePicker';
import {createNativeImageResizer} from './createNativeImageResizer';
import {createNativeNotifier} from './createNativeNotifier';
import {createNativeShareSheet} from './createNativeShareSheet';
import {createNativeSnapshotPublisher} from './createNativeSnapshotPublisher';
import {createNativeSystemContrast} from './createNativeSystemContrast';
import {createNativeViewCapture} from './createNativeViewCapture';
import {createNativeZipArchiver} from './createNativeZipArchiver';
import {getNativeDeviceInfo} from './getNativeDeviceInfo';
import {NativeMapView} from './NativeMapView';
import {NativePdfView} from './NativePdfView';
import {NativeWebView} from './NativeWebView';

export function createNativeAdapters({
  notificationStyle,
  renderAndroidWidget,
}: SystemPresentation): PlatformAdapters {
  return {
    createDatabaseAdapter: createNativeDatabaseAdapter,
    hideLaunchScreen: () => BootSplash.hide({fade: true}),
    deviceInfo: getNativeDeviceInfo(),
    secureStorage: EncryptedStorage,
    haptics: createNativeHaptics(),
    display: createNativeDisplay(),
    systemContrast: createNativeSystemContrast(),
    fileInbox: createNativeFileInbox(),
    fileStorage: createNativeFileStorage(),
    fileTransfer: createNativeFileTransfer(),
    imagePicker: createNativeImagePicker(),
    documentPicker: createNativeDocumentPicker(),
    imageResizer: createNativeImageResizer(),
    shareSheet: createNativeShareSheet(),
    eventEditor: createNativeEventEditor(),
    viewCapture: createNativeViewCapture(),
    zipArchiver: createNativeZipArchiver(),
    audioPlayer: createNativeAudioPlayer(),
    notifier: createNativeNotifier(notificationStyle),
    snapshotPublisher: createNativeSnapshotPublisher(renderAndroidWidget),
    billing: createNativeBilling(),
    identityProvider: createNativeIdentityProvider(),
    crashReporter: createNativeCrashReporter(),
    SafeAreaProvider,
    PdfView: NativePdfView,
    WebView: NativeWebView,
    MapView: NativeMapView,
  };
}
