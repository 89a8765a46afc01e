import {useState, type ReactElement} from 'react';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {MappingStep} from './components/MappingStep';
import {PickStep} from './components/PickStep';
import {PreviewStep} from './components/PreviewStep';
import {ReportStep} from './components/ReportStep';
import type {ImportDraft} from './importDraft';
import type {ImportReport} from './useImportCommit';

export function ImportScreen(): ReactElement {
  const [step, setStep] = useState<'pick' | 'mapping' | 'preview'>('pick');
  const [draft, setDraft] = useState<ImportDraft>();
  const [report, setReport] = useState<ImportReport>();

  function openDraft(nextDraft: ImportDraft): void {
    setDraft(nextDraft);
    setStep('mapping');
  }

  function previewRemainingRows(importedDraft: ImportDraft): void {
    // The kept duplicates are in the diary now, and must not be imported again.
    setDraft({...importedDraft, keptRowNumbers: new Set()});
    setReport(undefined);
  }

  if (draft && report)
    return (
      <ReportStep
        draft={draft}
        report={report}
        onImportRest={() => previewRemainingRows(draft)}
      />
    );
  return (
    <>
      {step === 'pick' && <PickStep draft={draft} onOpenDraft={openDraft} />}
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
      <DiscardGuard hasUnsavedChanges={draft !== undefined} />
    </>
  );
}
