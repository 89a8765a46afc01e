import {isEqual} from 'es-toolkit';
import {memo, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PremiumPrompt} from '../../../components/feedback/PremiumPrompt';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {Separator} from '../../../components/primitives/Separator';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {AnswerMessage} from './AnswerMessage';
import {QuestionBubble} from './QuestionBubble';

function IntroductionLayout({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation('chat');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <EmptyState
        icon="chat-question-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
      {children}
    </ScrollView>
  );
}

interface ChatIntroductionProps {
  suggestions: string[];
  canAsk: boolean;
  onAsk: (question: string) => void;
}

/** Compares its props by value, so that a keystroke in the composer re-renders no row. */
export const ChatIntroduction = memo(function ChatIntroduction({
  suggestions,
  canAsk,
  onAsk,
}: ChatIntroductionProps): ReactElement {
  return (
    <IntroductionLayout>
      <ListCard>
        {suggestions.map(question => (
          <ListRow
            key={question}
            title={question}
            disabled={!canAsk}
            onPress={() => onAsk(question)}
          />
        ))}
      </ListCard>
    </IntroductionLayout>
  );
}, isEqual);

export function LockedChatIntroduction(): ReactElement {
  const {t} = useTranslation('chat');
  return (
    <IntroductionLayout>
      <Separator label={t('premium.example')} />
      <View>
        <QuestionBubble question={t('premium.exampleQuestion')} />
        <AnswerMessage text={t('premium.exampleAnswer')} citedConcertIds={[]} />
      </View>
      <PremiumPrompt
        feature="chat"
        title={t('premium.title')}
        message={t('premium.message')}
      />
    </IntroductionLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 16,
  },
});
