import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../components/layout/Screen';
import {StepTitle} from '../../components/layout/StepTitle';
import {useAccount} from '../../store/hooks';
import {MusicLinkBenefits} from './components/MusicLinkBenefits';
import {MusicLinkButton} from './components/MusicLinkButton';
import {MusicUnavailableState} from './components/MusicUnavailableState';
import {MusicUnlinkButton} from './components/MusicUnlinkButton';
import {VinylIllustration} from './components/VinylIllustration';
import {useMusicAvailability} from './useMusicAvailability';

export function MusicSettingsScreen(): ReactElement {
  const {t} = useTranslation('music');
  const availability = useMusicAvailability();
  const linkStatus = useAccount()?.musicLinked ? 'linked' : 'unlinked';

  if (availability === 'notConfigured' && linkStatus === 'unlinked') {
    return (
      <ScrollScreen title={t('settings.title')}>
        <MusicUnavailableState />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={t('settings.title')}
      footer={
        linkStatus === 'linked' ? <MusicUnlinkButton /> : <MusicLinkButton />
      }>
      <VinylIllustration />
      <StepTitle
        title={t(`settings.${linkStatus}.title`)}
        description={t(`settings.${linkStatus}.message`)}
      />
      <MusicLinkBenefits />
    </ScrollScreen>
  );
}
