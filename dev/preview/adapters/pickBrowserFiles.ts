import type {PickedFile} from '../../../src/platform/PickedFile';
import {writeTemporaryBlob} from './browserFiles';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>;

export async function toPickedFile(file: File): Promise<PickedFile> {
  return {
    uri: await writeTemporaryBlob(file),
    fileName: file.name,
    byteCount: file.size,
  };
}

/** Opens the browser's file chooser. Resolves with no files when the user cancels. */
export async function pickBrowserFiles(
  options: InputOptions,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all([...(input.files ?? [])].map(toPickedFile));
}
