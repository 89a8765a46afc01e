import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import type {ScreenProps} from '../../routes';
import {MappingStep} from './components/MappingStep';
import {PasteStep} from './components/PasteStep';
import {PickStep} from './components/PickStep';
import {PreviewStep} from './components/PreviewStep';
import {ReportStep} from './components/ReportStep';
import type {ImportDraft} from './importDraft';
import type {ImportReport} from './useImportCommit';
import {useLogReader} from './useLogReader';

type Step = 'pick' | 'paste' | 'mapping' | 'preview';

export function ImportScreen({route}: ScreenProps<'Import'>): ReactElement {
  const [step, setStep] = useState<Step>('pick');
  const [pastedText, setPastedText] = useState('');
  const [draft, setDraft] = useState<ImportDraft>();
  const [report, setReport] = useState<ImportReport>();

  function openDraft(nextDraft: ImportDraft): void {
    setDraft(nextDraft);
    setReport(undefined);
    setStep('mapping');
  }

  const reader = useLogReader(openDraft);
  const incomingFile = route.params?.file;
  const openIncomingFile = useEffectEvent(reader.openFile);
  useEffect(() => {
    // A link's parameter is a string, which has no `uri`.
    if (incomingFile?.uri) openIncomingFile(incomingFile);
  }, [incomingFile]);

  function openStep(nextStep: Step): void {
    reader.clearError();
    setStep(nextStep);
  }

  function reopenDraft(importedDraft: ImportDraft, nextStep: Step): void {
    // The kept duplicates are in the diary now, and must not be imported again.
    setDraft({...importedDraft, keptRowNumbers: new Set()});
    setReport(undefined);
    setStep(nextStep);
  }

  if (draft && report)
    return (
      <ReportStep
        draft={draft}
        report={report}
        onImportRest={() => reopenDraft(draft, 'preview')}
        onImportOtherSheet={() => reopenDraft(draft, 'mapping')}
      />
    );
  return (
    <>
      {step === 'pick' && (
        <PickStep
          reader={reader}
          draft={draft}
          onResume={() => openStep('mapping')}
          onPaste={() => openStep('paste')}
        />
      )}
      {step === 'paste' && (
        <PasteStep
          reader={reader}
          text={pastedText}
          onTextChange={setPastedText}
          onBack={() => openStep('pick')}
        />
      )}
      {step === 'mapping' && draft && (
        <MappingStep
          draft={draft}
          onDraftChange={setDraft}
          onBack={() => setStep('pick')}
          onContinue={() => setStep('preview')}
        />
      )}
      {step === 'preview' && draft && (
        <PreviewStep
          draft={draft}
          onDraftChange={setDraft}
          onBack={() => setStep('mapping')}
          onImported={setReport}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={draft !== undefined || pastedText !== ''}
      />
    </>
  );
}
