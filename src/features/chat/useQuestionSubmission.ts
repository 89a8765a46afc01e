import {useDatabase} from '@nozbe/watermelondb/react';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  HISTORY_QUERY_VERSION,
  MAX_PREVIOUS_QUESTION_COUNT,
} from '@stublight/domain/assistant/historyQuery';
import type {ChatMessage} from '@stublight/domain/records/recordTypes';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {useFormatters} from '../../i18n/useFormatters';
import {useAssistantOptions} from '../modelConsent/useAssistantOptions';
import {answerHistoryQuery} from './answers/answerHistoryQuery';
import {removeEmphasis} from './answers/emphasis';
import {useReadQuestionMutation} from './chatApi';
import {addChatExchange} from './chatMessages';
import {selectDiaryNames} from './queries/selectDiaryNames';

interface QuestionSubmission {
  /** The question that awaits its answer. */
  pendingQuestion?: string;
  errorMessage?: string;
  /** Resolves with whether the question was answered and stored. */
  submitQuestion(question: string): Promise<boolean>;
}

export function useQuestionSubmission(
  messages: ChatMessage[],
): QuestionSubmission {
  const database = useDatabase();
  const reportUnexpectedError = useErrorReporter();
  const formatters = useFormatters();
  const options = useAssistantOptions();
  const [readQuestion] = useReadQuestionMutation();
  const [status, setStatus] = useState<
    Omit<QuestionSubmission, 'submitQuestion'>
  >({});

  async function answerQuestion(question: string): Promise<void> {
    const nowMs = Date.now();
    const {query} = await readQuestion({
      ...options,
      queryVersion: HISTORY_QUERY_VERSION,
      question,
      today: getDeviceLocalDate(nowMs),
      diaryNames: await selectDiaryNames(database, question),
      previousQuestions: messages
        .filter(({role}) => role === 'user')
        .slice(-MAX_PREVIOUS_QUESTION_COUNT)
        .map(({text}) => text),
    }).unwrap();
    const answer = await answerHistoryQuery(query, {
      database,
      formatters,
      nowMs,
    });
    await addChatExchange(database, question, answer, nowMs);
    AccessibilityInfo.announceForAccessibility(removeEmphasis(answer.text));
  }

  async function submitQuestion(question: string): Promise<boolean> {
    setStatus({pendingQuestion: question});
    try {
      await answerQuestion(question);
      setStatus({});
      return true;
    } catch (error) {
      reportUnexpectedError(error);
      setStatus({errorMessage: getErrorMessage(error)});
      return false;
    }
  }

  return {...status, submitQuestion};
}
