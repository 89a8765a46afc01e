import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {GeneratedArtwork} from '../../components/artwork/GeneratedArtwork';
import {PosterBanner} from '../../components/artwork/PosterBanner';
import {TicketCard, TicketValues} from '../../components/concerts/TicketCard';
import {AppText} from '../../components/primitives/AppText';
import {countConcerts} from '../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {useFormatters} from '../../i18n/useFormatters';
import {useAccount} from '../../store/hooks';

export function AccountTicket(): ReactElement | null {
  const {t} = useTranslation('account');
  const {formatDate, formatNumber} = useFormatters();
  const account = useAccount();
  const concertCount = useTimeDependentQuery(countConcerts, {});
  if (account === null) return null;

  return (
    <TicketCard
      top={
        <PosterBanner
          artwork={
            <GeneratedArtwork
              name="Stublight"
              family="waves"
              paletteName="cobalt"
            />
          }
          artworkHeight={100}
          palette={ARTWORK_PALETTES.cobalt}>
          <AppText variant="overline">{t('signedInAs')}</AppText>
          <AppText
            variant="header"
            numberOfLines={1}
            ellipsizeMode="middle"
            adjustsFontSizeToFit
            minimumFontScale={0.6}>
            {account.email ?? t('noEmail')}
          </AppText>
        </PosterBanner>
      }>
      <TicketValues
        values={[
          {label: t('plan'), value: t(account.premium ? 'premium' : 'free')},
          {label: t('shows'), value: formatNumber(concertCount ?? 0)},
          {
            label: t('joined'),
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
