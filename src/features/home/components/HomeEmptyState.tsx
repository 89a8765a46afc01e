import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TicketFan} from '../../../components/artwork/TicketFan';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {AddOptionGrid} from './AddOptionGrid';

export function HomeEmptyState(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <>
      <TicketFan />
      <AppText role="heading" variant="heading" align="center">
        {t('emptyTitle')}
      </AppText>
      <AppText color="textSubtle" align="center" style={styles.message}>
        {t('emptyMessage')}
      </AppText>
      <AddOptionGrid
        isTall={!isNarrow}
        onSelect={route => navigation.navigate(route)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    alignSelf: 'center',
    maxWidth: 280,
    marginTop: -4,
    marginBottom: 12,
  },
});
