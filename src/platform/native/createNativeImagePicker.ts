import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {CameraResult, ImagePicker} from '../ImagePicker';
import type {PickedFile} from '../PickedFile';

// A quality below 1 makes the picker re-encode, which converts HEIC and drops the EXIF location.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.9,
  assetRepresentationMode: 'compatible',
} as const;

const ORIGINAL_OPTIONS = {
  mediaType: 'photo',
  quality: 1,
  assetRepresentationMode: 'current',
} as const;
const NO_SELECTION_LIMIT = 0;

function getPickedFiles({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickedFile[] {
  if (errorCode !== undefined)
    throw new Error(`Image picker errorCode ${errorCode}: ${errorMessage}`);
  return assets.flatMap(({uri, fileName = 'photo.jpg', fileSize = 0}) =>
    uri === undefined ? [] : [{uri, fileName, byteCount: fileSize}],
  );
}

async function takePhoto(): Promise<CameraResult> {
  // Without authorization, the iOS picker shows a black preview and reports no error.
  if (Platform.OS === 'ios') {
    const permissionStatus = await request(PERMISSIONS.IOS.CAMERA);
    if (permissionStatus === RESULTS.UNAVAILABLE)
      return {status: 'unavailable'};
    if (permissionStatus !== RESULTS.GRANTED) return {status: 'denied'};
  }
  const response = await launchCamera(PHOTO_OPTIONS);
  if (response.errorCode === 'permission') return {status: 'denied'};
  if (response.errorCode === 'camera_unavailable')
    return {status: 'unavailable'};
  const [file] = getPickedFiles(response);
  return file === undefined
    ? {status: 'cancelled'}
    : {status: 'captured', file};
}

export function createNativeImagePicker(): ImagePicker {
  return {
    takePhoto,
    pickOriginalImages: async (maxCount = NO_SELECTION_LIMIT) =>
      getPickedFiles(
        await launchImageLibrary({
          ...ORIGINAL_OPTIONS,
          selectionLimit: maxCount,
        }),
      ),
    pickImages: async maxCount =>
      getPickedFiles(
        await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit: maxCount}),
      ),
  };
}
