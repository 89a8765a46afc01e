import type {ImagePicker} from '../../../src/platform/ImagePicker';
import {pickBrowserFiles} from './pickBrowserFiles';

/** The camera is a file chooser. `localStorage.cameraPermission = 'denied'` denies it. */
export function createBrowserImagePicker(): ImagePicker {
  return {
    takePhoto: async () => {
      if (localStorage.getItem('cameraPermission') === 'denied')
        return {status: 'denied'};
      const [file] = await pickBrowserFiles({accept: 'image/*'});
      return file ? {status: 'captured', file} : {status: 'cancelled'};
    },
    pickOriginalImages: () =>
      pickBrowserFiles({accept: 'image/*', multiple: true}),
    pickImages: maxCount =>
      pickBrowserFiles({accept: 'image/*', multiple: maxCount > 1}),
  };
}
