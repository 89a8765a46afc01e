import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Touchable} from '../../../components/primitives/Touchable';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

interface TitledCardProps {
  title: string;
  caption?: string;
  /** Adds a "See all" button. */
  onSeeAll?: () => void;
}

export function TitledCard({
  title,
  caption,
  onSeeAll,
  children,
}: PropsWithChildren<TitledCardProps>): ReactElement {
  const {t} = useTranslation('stats');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSubtle">
            {caption}
          </AppText>
        ) : null}
        {onSeeAll && (
          <Touchable
            aria-label={t('seeAllOf', {title})}
            onPress={onSeeAll}
            style={styles.action}>
            <AppText variant="label" color="accentText">
              {t('seeAll')}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 4, paddingBottom: 12},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  title: {flexGrow: 1, flexShrink: 1, paddingVertical: 12},
  action: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
