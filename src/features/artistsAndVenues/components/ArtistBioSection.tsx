import {differenceInHours} from 'date-fns/differenceInHours';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BIO_REFRESH_INTERVAL_HOURS} from '@stublight/domain/assistant/bioSchemas';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {Section} from '../../../components/layout/Section';
import {useSheet} from '../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useCurrentMinute} from '../../../components/useCurrentMinute';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useCapabilities} from '../../../store/capabilitiesApi';
import {useAppSelector, useIsOnline, useIsPremium} from '../../../store/hooks';
import {selectModelConsent} from '../../modelConsent/modelConsent';
import {ModelConsentSheet} from '../../modelConsent/ModelConsentSheet';
import {useArtistBio} from '../useArtistBio';
import {BioCard, BioSkeleton} from './BioCard';

interface BioSectionProps {
  artistName: string;
  onAskConsent: () => void;
}

function BioSection({
  artistName,
  onAskConsent,
}: BioSectionProps): ReactElement | null {
  const {t} = useTranslation(['bios', 'common']);
  const navigation = useAppNavigation();
  const nowMs = useCurrentMinute();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const isConfigured = useCapabilities()?.languageModel ?? false;
  const consent = useAppSelector(selectModelConsent);
  const isOffered = isConfigured && consent !== 'refused';
  const canRequest =
    isConfigured && isOnline && isPremium && consent === 'granted';
  const {bio, isLoading, error, loadBio} = useArtistBio(artistName, canRequest);
  if (bio === undefined || (bio === null && !isOffered)) return null;

  const canRefresh =
    canRequest &&
    !isLoading &&
    bio !== null &&
    differenceInHours(nowMs, bio.generatedAt) >= BIO_REFRESH_INTERVAL_HOURS;
  const refreshAction = {
    label: t('refresh'),
    accessibilityLabel: t('refreshLabel'),
    onPress: loadBio,
  };

  return (
    <Section
      icon="text-account"
      title={t('title')}
      action={canRefresh ? refreshAction : undefined}>
      {isLoading && <BioSkeleton />}
      {bio && !isLoading && <BioCard artistName={artistName} bio={bio} />}
      {!bio && !isPremium && (
        <Notice
          icon="crown"
          message={t('premium')}
          action={{
            label: t('common:premium.action'),
            onPress: () => navigation.navigate('Paywall', {feature: 'bios'}),
          }}
        />
      )}
      {!bio && isPremium && isOnline && consent === 'unasked' && (
        <Notice
          icon="creation"
          message={t('consent.message')}
          action={{label: t('consent.action'), onPress: onAskConsent}}
        />
      )}
      {!bio && isPremium && !isOnline && (
        <OfflineNotice message={t('offline')} />
      )}
      {error !== undefined && canRequest && (
        <Notice
          tone="warning"
          message={getErrorMessage(error, 'bios')}
          action={
            bio ? undefined : {label: t('common:retry'), onPress: loadBio}
          }
        />
      )}
    </Section>
  );
}

export function ArtistBioSection({
  artist,
}: {
  artist: ArtistSummary;
}): ReactElement {
  const [consentSheet, openConsentSheet] = useSheet();
  return (
    <>
      <BioSection
        key={artist.name}
        artistName={artist.name}
        onAskConsent={openConsentSheet}
      />
      <ModelConsentSheet {...consentSheet} />
    </>
  );
}
