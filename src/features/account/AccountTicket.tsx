import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {ArtworkBanner} from '../../components/artwork/ArtworkBanner';
import {GeneratedArtwork} from '../../components/artwork/GeneratedArtwork';
import {TicketCard, TicketValues} from '../../components/concerts/TicketCard';
import {useHasLargeText} from '../../components/layout/useHasLargeText';
import {AppText} from '../../components/primitives/AppText';
import {countConcerts} from '../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {useFormatters} from '../../i18n/useFormatters';
import {useAccount} from '../../store/hooks';

export function AccountTicket(): ReactElement | null {
  const {t} = useTranslation('account');
  const {formatDate, formatNumber} = useFormatters();
  const hasLargeText = useHasLargeText();
  const account = useAccount();
  const concertCount = useTimeDependentQuery(countConcerts, {});
  if (account === null) return null;

  return (
    <TicketCard
      top={
        <ArtworkBanner
          artwork={
            <GeneratedArtwork
              name="Stublight"
              family="sunset"
              paletteName="cobalt"
            />
          }
          scrimOpacity={0.7}
          style={hasLargeText ? styles.tallBanner : styles.banner}>
          <AppText variant="overline">{t('signedInAs')}</AppText>
          <AppText
            variant="header"
            numberOfLines={1}
            ellipsizeMode="middle"
            adjustsFontSizeToFit
            minimumFontScale={0.6}>
            {account.email ?? t('noEmail')}
          </AppText>
        </ArtworkBanner>
      }>
      <TicketValues
        values={[
          {label: t('plan'), value: t(account.premium ? 'premium' : 'free')},
          {label: t('shows'), value: formatNumber(concertCount ?? 0)},
          {
            label: t('since'),
            value: formatDate(
              getDeviceLocalDate(account.createdAt),
              'shortMonthYear',
            ),
          },
        ]}
      />
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: 116},
  // Keeps large text below the artwork's bright horizon.
  tallBanner: {minHeight: 250},
});
