import {captureRef} from 'react-native-view-shot';
import type {ViewCapture} from '../ViewCapture';
import {convertPathToUri, convertUriToPath} from './nativeFiles';

export function createNativeViewCapture(): ViewCapture {
  return {
    captureView: async view => {
      // iOS returns a path, and Android a URI.
      const location = await captureRef(view, {format: 'png'});
      return convertPathToUri(convertUriToPath(location));
    },
  };
}
