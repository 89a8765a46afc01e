import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatEditionTitle,
  summarizeFestival,
} from '@stublight/domain/concerts/festivalEditions';
import {CompanionsSection} from '../../components/concerts/CompanionsSection';
import {EntityFallback} from '../../components/entities/EntityFallback';
import {HeroLayout} from '../../components/layout/HeroLayout';
import {IconButton} from '../../components/primitives/IconButton';
import {NameSheet} from '../../components/sheets/NameSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {BrandedImage} from '../sharing/BrandedImage';
import {ShareImageSheet} from '../sharing/ShareImageSheet';
import {FestivalArtistsSection} from './components/FestivalArtistsSection';
import {FestivalDaysSection} from './components/FestivalDaysSection';
import {FestivalHero} from './components/FestivalHero';
import {OtherEditionsSection} from './components/OtherEditionsSection';
import {selectFestivalDetails} from './queries/selectFestivalDetails';
import {renameFestivalEdition} from './renameFestivalEdition';

export function FestivalScreen({route}: ScreenProps<'Festival'>): ReactElement {
  const {t} = useTranslation('festivals');
  const details = useTimeDependentQuery(
    selectFestivalDetails,
    route.params.concertId,
  );
  const [renameSheet, openRenameSheet] = useSheet();
  const [shareSheet, openShareSheet] = useSheet();
  if (!details)
    return (
      <EntityFallback namespace="festivals" isLoading={details === undefined} />
    );

  const {edition, days, otherEditions} = details;
  const summary = summarizeFestival(days);
  const hero = <FestivalHero edition={edition} days={days} summary={summary} />;
  return (
    <HeroLayout
      title={formatEditionTitle(edition)}
      renderHero={() => hero}
      toolbarActions={
        <IconButton
          icon="export-variant"
          label={t('share')}
          onPress={openShareSheet}
        />
      }>
      <FestivalDaysSection days={days} onRename={openRenameSheet} />
      <OtherEditionsSection editions={otherEditions} />
      <FestivalArtistsSection artists={summary.seenArtists} />
      <CompanionsSection companions={summary.companions} />
      <ShareImageSheet
        {...shareSheet}
        title={t('share')}
        fileName="stublight-festival.png"
        image={<BrandedImage>{hero}</BrandedImage>}
      />
      <NameSheet
        {...renameSheet}
        namespace="festivals"
        currentName={edition.name}
        writeName={(database, name, nowMs) =>
          renameFestivalEdition(database, edition, name, nowMs)
        }
      />
    </HeroLayout>
  );
}
