import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {AnswerMessage} from './AnswerMessage';
import {QuestionBubble} from './QuestionBubble';
import type {ChatMessage} from '@stublight/domain/records/recordTypes';

const FOLLOW_NEWEST_MESSAGE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
};

function renderMessage({item}: {item: ChatMessage}): ReactElement {
  if (item.role === 'user') return <QuestionBubble question={item.text} />;
  // The key keeps a recycled cell from showing another answer's cards.
  return (
    <AnswerMessage
      key={item.id}
      text={item.text}
      citedConcertIds={item.citedConcertIds}
    />
  );
}

function PendingExchange({question}: {question: string}): ReactElement {
  return (
    <>
      <QuestionBubble question={question} />
      <Skeleton>
        <SkeletonBlock width="86%" height={14} />
        <SkeletonBlock width="48%" height={14} />
      </Skeleton>
    </>
  );
}

interface MessageListProps {
  messages: ChatMessage[];
  pendingQuestion?: string;
}

export function MessageList({
  messages,
  pendingQuestion,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  useEffect(() => {
    listRef.current?.scrollToEnd({animated: false});
  }, [pendingQuestion, messages.length]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={message => message.id}
      getItemType={message => message.role}
      renderItem={renderMessage}
      ListFooterComponent={
        pendingQuestion ? <PendingExchange question={pendingQuestion} /> : null
      }
      maintainVisibleContentPosition={FOLLOW_NEWEST_MESSAGE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: 12},
});
