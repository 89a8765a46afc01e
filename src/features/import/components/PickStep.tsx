import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {useErrorReporter} from '../../../errors/ErrorReporterContext';
import {usePlatform} from '../../../platform/PlatformContext';
import {useDefaultCurrency} from '../../../store/hooks';
import {createImportDraft, readCsvFile, type ImportDraft} from '../importDraft';
import {formatFileError, LIMIT_VALUES} from '../importMessages';
import {ExampleTable} from './ExampleTable';
import {FreeLimitNotice} from './FreeLimitNotice';
import {ImportStepTitle, StepScreen} from './StepScreen';

const BENEFITS = [
  {name: 'layout', icon: 'auto-fix'},
  {name: 'control', icon: 'undo-variant'},
] as const;

interface PickStepProps {
  /** The file that the user came back from. */
  draft: ImportDraft | undefined;
  onOpenDraft: (draft: ImportDraft) => void;
}

export function PickStep({draft, onOpenDraft}: PickStepProps): ReactElement {
  const {t} = useTranslation('csvImport');
  const reportUnexpectedError = useErrorReporter();
  const {documentPicker, fileStorage} = usePlatform();
  const defaultCurrency = useDefaultCurrency();
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await documentPicker.pickDocument('csv');
      if (pickedFile === null) return;
      setErrorMessage(undefined);
      setIsReading(true);
      onOpenDraft(
        createImportDraft(
          await readCsvFile(fileStorage, pickedFile),
          defaultCurrency,
        ),
      );
    } catch (error) {
      reportUnexpectedError(error);
      setErrorMessage(formatFileError(error));
    } finally {
      setIsReading(false);
    }
  }

  return (
    <StepScreen
      step="pick"
      actions={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button
            icon="file-table-outline"
            label={t(isReading ? 'pick.reading' : 'pick.action')}
            isLoading={isReading}
            onPress={pickFile}
          />
        </>
      }>
      <ImportStepTitle step="pick" description={t('pick.description')} />
      {draft && (
        <ListCard tone="accent">
          <ListRow
            icon="file-table-outline"
            title={t('pick.resume')}
            subtitle={draft.file.fileName}
            onPress={() => onOpenDraft(draft)}
          />
        </ListCard>
      )}
      <ExampleTable />
      <ListCard>
        {BENEFITS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`pick.${name}.title`)}
            subtitle={t(`pick.${name}.subtitle`)}
          />
        ))}
      </ListCard>
      <FreeLimitNotice />
      <AppText variant="caption" color="textSubtle" align="center">
        {t('pick.limits', LIMIT_VALUES)}
      </AppText>
    </StepScreen>
  );
}
