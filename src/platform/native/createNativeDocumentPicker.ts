import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentKind, DocumentPicker} from '../DocumentPicker';
import type {PickedFile} from '../PickedFile';
import {convertUriToPath} from './nativeFiles';

const PICKER_TYPES: Record<DocumentKind, string[]> = {
  pdf: [types.pdf],
  // Providers give a log many different types, and the importer names any that it cannot read.
  log: [types.allFiles],
  zip: [types.zip],
  // Providers have no agreed type for an email or a pass.
  booking: [types.allFiles],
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
