import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Card} from '../../../components/primitives/Card';
import {Icon} from '../../../components/primitives/Icon';
import {SUGGESTION_ICONS, type Suggestion} from '../suggestionKinds';
import type {CleanupSession} from '../useCleanupSession';

export interface CardProps<Kind extends Suggestion = Suggestion> {
  suggestion: Kind;
  /** From 1, among the suggestions of this kind. */
  position: number;
  totalCount: number;
  session: CleanupSession;
}

interface SuggestionCardProps extends CardProps {
  title: string;
  caption: string;
  acceptLabel: string;
}

export function SuggestionCard({
  suggestion,
  position,
  totalCount,
  session,
  title,
  caption,
  acceptLabel,
  children,
}: PropsWithChildren<SuggestionCardProps>): ReactElement {
  const {t} = useTranslation('cleanup');
  const isNarrow = useIsNarrowLayout();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Icon
          name={SUGGESTION_ICONS[suggestion.kind]}
          size={16}
          color="accentText"
        />
        <AppText
          role="heading"
          variant="overline"
          color="textSubtle"
          style={styles.fill}>
          {title}
        </AppText>
        {suggestion.isConfident && (
          <View role="img" aria-label={t('confident')}>
            <Icon name="check-all" size={16} color="success" />
          </View>
        )}
        <AppText variant="monoSmall" color="textSubtle">
          {t('position', {position, totalCount})}
        </AppText>
      </View>
      {children}
      <View style={styles.footer}>
        <AppText
          variant="caption"
          color="textSubtle"
          style={isNarrow ? styles.fullLine : styles.fill}>
          {caption}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t('skip')}
          onPress={() => !session.isSaving && session.skip(suggestion)}
          style={styles.skipButton}
        />
        <Button
          isCompact
          variant="tinted"
          icon="check"
          label={acceptLabel}
          onPress={() => !session.isSaving && session.accept([suggestion])}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 10},
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  fill: {flex: 1},
  fullLine: {width: '100%', marginBottom: 6},
  skipButton: {paddingHorizontal: 12},
});
