import type {ReactElement} from 'react';
import {ListSkeleton} from '../../../components/feedback/Skeleton';
import type {DraftProps} from '../importDraft';
import {useImportCommit, type ImportReport} from '../useImportCommit';
import {useImportPlan} from '../useImportPlan';
import {CommitProgressScreen} from './CommitProgressScreen';
import {PlanReview, type PlanReviewProps} from './PlanReview';
import {ImportStepTitle, StepScreen} from './StepScreen';

function PlanLoader(props: Omit<PlanReviewProps, 'plan'>): ReactElement {
  const plan = useImportPlan(props.draft);
  if (plan) return <PlanReview {...props} plan={plan} />;
  return (
    <StepScreen step="preview" actions={null} onBack={props.onBack}>
      <ImportStepTitle step="preview" />
      <ListSkeleton />
    </StepScreen>
  );
}

interface PreviewStepProps extends DraftProps {
  onBack: () => void;
  onImported: (report: ImportReport) => void;
}

export function PreviewStep({
  onImported,
  ...props
}: PreviewStepProps): ReactElement {
  const {progress, hasFailed, startImport, cancelImport} = useImportCommit(
    props.draft.file.fileName,
    onImported,
  );
  if (progress)
    return <CommitProgressScreen {...progress} onCancel={cancelImport} />;
  return <PlanLoader {...props} hasFailed={hasFailed} onImport={startImport} />;
}
