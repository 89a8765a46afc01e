import {toBlob} from 'html-to-image';
import type {ViewCapture} from '../../../src/platform/ViewCapture';
import {writeTemporaryBlob} from './browserFiles';

export function createBrowserViewCapture(): ViewCapture {
  return {
    captureView: async view => {
      // In react-native-web, the ref of a View is its DOM element.
      const blob = await toBlob(view as unknown as HTMLElement, {
        pixelRatio: 3,
      });
      if (blob === null) throw new Error('view has no pixels to capture');
      return writeTemporaryBlob(blob);
    },
  };
}
