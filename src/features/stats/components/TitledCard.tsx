import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';

export function TitledCard({
  title,
  caption,
  children,
}: PropsWithChildren<{title: string; caption?: string}>): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSubtle">
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 12},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 6,
  },
});
