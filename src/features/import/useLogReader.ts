import {delay} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseLogText} from '@stublight/domain/csvImport/formats/parseLogText';
import {readLogFile} from '@stublight/domain/csvImport/formats/readLogFile';
import {loadEncodingDetector} from '@stublight/domain/csvImport/table/decodeCsv';
import {MAX_IMPORT_BYTES} from '@stublight/domain/limits';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import type {PickedFile} from '../../platform/PickedFile';
import {usePlatform} from '../../platform/PlatformContext';
import {useDefaultCurrency} from '../../store/hooks';
import {createImportDraft, type ImportDraft, type LogFile} from './importDraft';
import {formatFileError} from './importMessages';

export interface LogReader {
  isReading: boolean;
  errorMessage: string | undefined;
  clearError: () => void;
  pickFile: () => Promise<void>;
  openFile: (file: PickedFile) => Promise<void>;
  openText: (text: string) => Promise<void>;
}

/** Turns a file or pasted text into a draft, or into a message that says why it cannot be one. */
export function useLogReader(onRead: (draft: ImportDraft) => void): LogReader {
  const {t} = useTranslation('csvImport');
  const reportUnexpectedError = useErrorReporter();
  const {deviceInfo, documentPicker, fileStorage} = usePlatform();
  const defaultCurrency = useDefaultCurrency();
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    reportUnexpectedError(error);
    setErrorMessage(formatFileError(error));
  }

  async function openLog(readLog: () => Promise<LogFile>): Promise<void> {
    setErrorMessage(undefined);
    setIsReading(true);
    try {
      // Lets the screen draw its spinner before parsing blocks the thread.
      await delay(0);
      onRead(createImportDraft(await readLog(), defaultCurrency));
    } catch (error) {
      showError(error);
    } finally {
      setIsReading(false);
    }
  }

  function openFile({uri, fileName}: PickedFile): Promise<void> {
    return openLog(async () => {
      // One byte over the limit is enough to refuse a file of any size.
      const bytes = await fileStorage.readBytes(uri, MAX_IMPORT_BYTES + 1);
      return {fileName, sheets: await readLogFile(bytes, deviceInfo.locale)};
    });
  }

  async function pickFile(): Promise<void> {
    const [file] = await Promise.all([
      documentPicker.pickDocument('log'),
      delay(0).then(loadEncodingDetector),
    ]);
    if (file) await openFile(file);
  }

  return {
    isReading,
    errorMessage,
    clearError: () => setErrorMessage(undefined),
    pickFile: () => pickFile().catch(showError),
    openFile,
    openText: text =>
      openLog(async () => ({
        fileName: t('paste.fileName'),
        sheets: [parseLogText(text)],
      })),
  };
}
