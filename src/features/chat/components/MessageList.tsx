import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ChatMessage} from '@stublight/domain/records/recordTypes';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {AnswerMessage} from './AnswerMessage';
import {QuestionBubble} from './QuestionBubble';

type ListItem = ChatMessage | {id: 'pending'; role: 'pending'; text: string};

const FOLLOW_NEWEST_MESSAGE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
};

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

function renderItem({item}: {item: ListItem}): ReactElement {
  if (item.role === 'pending') return <PendingExchange question={item.text} />;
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

interface MessageListProps {
  messages: ChatMessage[];
  pendingQuestion?: string;
}

export function MessageList({
  messages,
  pendingQuestion,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items: ListItem[] =
    pendingQuestion === undefined
      ? messages
      : [...messages, {id: 'pending', role: 'pending', text: pendingQuestion}];
  useEffect(() => {
    listRef.current?.scrollToEnd({animated: false});
  }, [items.length]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.role}
      renderItem={renderItem}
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
