import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AssistantTask} from '@stublight/domain/assistant/assistantOptions';
import {ScrollScreen} from '../../components/layout/Screen';
import {StepTitle} from '../../components/layout/StepTitle';
import {AppText} from '../../components/primitives/AppText';
import {useAppSelector} from '../../store/hooks';
import {ConsentButtons} from './components/ConsentButtons';
import {DisclosureDetails} from './components/DisclosureDetails';
import {selectModelConsent, selectModelDisclosure} from './modelConsent';

/** Asks for consent in place of its children, if `task` goes to a language model and the user has not chosen. */
export function ModelConsentGate({
  task,
  children,
}: PropsWithChildren<{task: AssistantTask}>): ReactNode {
  const {t} = useTranslation('modelConsent');
  const disclosure = useAppSelector(selectModelDisclosure);
  const consent = useAppSelector(selectModelConsent);
  // Decided once, so that a late disclosure does not replace a screen in use.
  const [isAsking, setIsAsking] = useState(
    consent === 'unasked' && disclosure?.tasks.includes(task),
  );
  if (!isAsking || disclosure === undefined) return children;

  const provider = disclosure.providerName;
  return (
    <ScrollScreen
      title={t('title')}
      backButton="close"
      footer={
        <ConsentButtons
          disclosure={disclosure}
          onChosen={() => setIsAsking(false)}
        />
      }>
      <StepTitle
        title={t('question', {provider})}
        description={t('description', {provider})}
      />
      <DisclosureDetails tasks={disclosure.tasks} />
      <AppText variant="caption" color="textSubtle">
        {t('alternative')}
      </AppText>
    </ScrollScreen>
  );
}
