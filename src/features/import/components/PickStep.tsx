import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import type {ImportDraft} from '../importDraft';
import {LIMIT_VALUES} from '../importMessages';
import type {LogReader} from '../useLogReader';
import {ExampleTable} from './ExampleTable';
import {FreeLimitNotice} from './FreeLimitNotice';
import {ImportStepTitle, StepScreen} from './StepScreen';

const BENEFITS = [
  {name: 'layout', icon: 'auto-fix'},
  {name: 'control', icon: 'undo-variant'},
] as const;

interface PickStepProps {
  reader: LogReader;
  /** The file that the user came back from. */
  draft: ImportDraft | undefined;
  onResume: () => void;
  onPaste: () => void;
}

export function PickStep({
  reader: {isReading, errorMessage, pickFile},
  draft,
  onResume,
  onPaste,
}: PickStepProps): ReactElement {
  const {t} = useTranslation('csvImport');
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
          <Button
            variant="secondary"
            icon="clipboard-text-outline"
            label={t('pick.paste')}
            disabled={isReading}
            onPress={onPaste}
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
            onPress={onResume}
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
