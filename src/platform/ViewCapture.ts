import type {View} from 'react-native';

export interface ViewCapture {
  /** Returns the URI of a temporary PNG of `view`, which needs `collapsable={false}`. */
  captureView(view: View): Promise<string>;
}
