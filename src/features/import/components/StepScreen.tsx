import {compact} from 'es-toolkit';
import {type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {Screen, ScrollScreen} from '../../../components/layout/Screen';
import {StepTitle} from '../../../components/layout/StepTitle';

const IMPORT_STEPS = ['pick', 'mapping', 'preview', 'report'] as const;
type ImportStep = (typeof IMPORT_STEPS)[number];

function getStepPosition(step: ImportStep): {
  stepNumber: number;
  stepCount: number;
} {
  return {
    stepNumber: IMPORT_STEPS.indexOf(step) + 1,
    stepCount: IMPORT_STEPS.length,
  };
}

export function ImportStepTitle({
  step,
  title,
  description,
}: {
  step: ImportStep;
  /** Replaces the step's own title. */
  title?: string;
  description?: string;
}): ReactElement {
  const {t} = useTranslation(['csvImport', 'common']);
  const heading = title ?? t(`${step}.title`);
  useAnnouncement(compact([heading, description]).join('. '));
  return (
    <StepTitle
      overline={t('common:step', getStepPosition(step))}
      title={heading}
      description={description}
    />
  );
}

interface StepScreenProps {
  step: ImportStep;
  actions: ReactNode;
  /** False when the children include their own list. */
  isScrollable?: boolean;
  /** Runs for the header's and Android's back button, in place of leaving the screen. */
  onBack?: () => void;
}

export function StepScreen({
  step,
  actions,
  isScrollable = true,
  onBack,
  children,
}: PropsWithChildren<StepScreenProps>): ReactElement {
  const {t} = useTranslation(['csvImport', 'common']);
  const position = getStepPosition(step);
  const Layout = isScrollable ? ScrollScreen : Screen;

  return (
    <Layout
      title={t('title')}
      onBack={onBack}
      footer={
        <>
          <ProgressBar
            label={t('common:step', position)}
            fraction={position.stepNumber / position.stepCount}
          />
          {actions}
        </>
      }>
      {children}
    </Layout>
  );
}
