import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {DocumentKind, DocumentPicker} from '../DocumentPicker';
import type {PickedFile} from '../PickedFile';
import {convertUriToPath} from './nativeFiles';

const PICKER_TYPES: Record<DocumentKind, string[]> = {
  pdf: [types.pdf],
  // Android's document providers give a CSV file many different types.
  csv:
    Platform.OS === 'android'
      ? [types.allFiles]
      : [types.csv, types.plainText, 'public.delimited-values-text'].flat(),
  zip: [types.zip],
};

async function pickLocalCopy(kind: DocumentKind): Promise<PickedFile> {
  const [{uri, name}] = await pick({type: PICKER_TYPES[kind]});
  const fileName = name ?? `document.${kind}`;
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  const {size} = await stat(convertUriToPath(copy.localUri));
  return {uri: copy.localUri, fileName, byteCount: size};
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    pickDocument: kind =>
      pickLocalCopy(kind).catch((error: unknown) => {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        )
          return null;
        throw error;
      }),
  };
}
