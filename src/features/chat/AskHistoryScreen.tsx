import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {ChatMessage} from '@stublight/domain/records/recordTypes';
import {Notice, OfflineNotice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useStableCallback} from '../../components/useStableCallback';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {useIsOnline, useIsPremium} from '../../store/hooks';
import {ModelConsentGate} from '../modelConsent/ModelConsentGate';
import {ChatComposer} from './components/ChatComposer';
import {
  ChatIntroduction,
  LockedChatIntroduction,
} from './components/ChatIntroduction';
import {ClearChatButton} from './components/ClearChatButton';
import {MessageList} from './components/MessageList';
import {selectChatMessages} from './queries/selectChatMessages';
import {useQuestionSubmission} from './useQuestionSubmission';
import {useSuggestedQuestions} from './useSuggestedQuestions';

function Chat({messages}: {messages: ChatMessage[]}): ReactElement {
  const {t} = useTranslation('chat');
  const isOnline = useIsOnline();
  const suggestions = useSuggestedQuestions();
  const {pendingQuestion, errorMessage, submitQuestion} =
    useQuestionSubmission(messages);
  const [text, setText] = useState('');
  const canAsk = isOnline && pendingQuestion === undefined;
  const isEmpty = messages.length === 0 && pendingQuestion === undefined;

  const askQuestion = useStableCallback(async (question: string) => {
    Keyboard.dismiss();
    if (question === text.trim()) setText('');
    if (!(await submitQuestion(question)))
      setText(newerText => newerText || question);
  });

  return (
    <Screen
      title={t('title')}
      headerAction={messages.length > 0 && <ClearChatButton />}
      footer={
        <>
          {!isOnline && <OfflineNotice message={t('offline')} />}
          {isOnline && errorMessage !== undefined && (
            <Notice tone="error" message={errorMessage} />
          )}
          <ChatComposer
            text={text}
            suggestions={isEmpty || !isOnline || text !== '' ? [] : suggestions}
            canAsk={canAsk}
            onChangeText={setText}
            onAsk={askQuestion}
          />
        </>
      }>
      {isEmpty ? (
        <ChatIntroduction
          suggestions={suggestions}
          canAsk={canAsk}
          onAsk={askQuestion}
        />
      ) : (
        <MessageList messages={messages} pendingQuestion={pendingQuestion} />
      )}
    </Screen>
  );
}

/** After premium lapses, earlier messages stay readable. */
function LockedChat({messages}: {messages: ChatMessage[]}): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  if (messages.length === 0) {
    return (
      <Screen title={t('title')}>
        <LockedChatIntroduction />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      headerAction={<ClearChatButton />}
      footer={
        <Notice
          icon="crown"
          message={t('premium.lapsed')}
          action={{
            label: t('common:premium.action'),
            onPress: () => navigation.navigate('Paywall', {feature: 'chat'}),
          }}
        />
      }>
      <MessageList messages={messages} />
    </Screen>
  );
}

export function AskHistoryScreen(): ReactElement {
  const {t} = useTranslation('chat');
  const isPremium = useIsPremium();
  const messages = useDatabaseQuery(selectChatMessages);
  if (messages === undefined) return <Screen title={t('title')} />;
  return isPremium ? (
    <ModelConsentGate task="questions">
      <Chat messages={messages} />
    </ModelConsentGate>
  ) : (
    <LockedChat messages={messages} />
  );
}
