import type {EventEditor} from '../EventEditor';
import NativeEventEditor from './specs/NativeEventEditor';

export function createNativeEventEditor(): EventEditor {
  return {
    openEditor: event => NativeEventEditor.openEditor(JSON.stringify(event)),
  };
}
