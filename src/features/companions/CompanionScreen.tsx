import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ConcertRow} from '../../components/concerts/ConcertRow';
import {EntityFallback} from '../../components/entities/EntityFallback';
import {ScrollScreen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {useIsNarrowLayout} from '../../components/layout/useIsNarrowLayout';
import {AppText} from '../../components/primitives/AppText';
import {Button} from '../../components/primitives/Button';
import {IconButton} from '../../components/primitives/IconButton';
import {NameSheet} from '../../components/sheets/NameSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {BrandedImage} from '../sharing/BrandedImage';
import {ShareImageSheet} from '../sharing/ShareImageSheet';
import {CompanionTicket} from './components/CompanionTicket';
import {MemoryCard} from './components/MemoryCard';
import {SharedArtistsSection} from './components/SharedArtistsSection';
import {selectCompanionDetails} from './queries/selectCompanionDetails';
import {renameCompanion} from './renameCompanion';

export function CompanionScreen({
  route,
  navigation,
}: ScreenProps<'Companion'>): ReactElement {
  const {name} = route.params;
  const {t} = useTranslation(['companions', 'diary']);
  const isNarrow = useIsNarrowLayout();
  const details = useTimeDependentQuery(selectCompanionDetails, name);
  const [renameSheet, openRenameSheet] = useSheet();
  const [shareSheet, openShareSheet] = useSheet();
  if (!details)
    return (
      <EntityFallback
        namespace="companions"
        isLoading={details === undefined}
      />
    );

  const {attendedCount, firstConcert, latestConcert, nextConcert} = details;
  const ticket = <CompanionTicket name={name} details={details} />;
  return (
    <ScrollScreen
      title={t('heading', {name})}
      headerAction={
        <IconButton
          icon="pencil-outline"
          label={t('rename.title')}
          onPress={openRenameSheet}
        />
      }
      footer={
        <View style={styles.row}>
          <Button
            variant="secondary"
            icon={isNarrow ? undefined : 'export-variant'}
            label={t('share')}
            onPress={openShareSheet}
          />
          <Button
            label={t('diary:seeAllConcerts', {count: details.concertCount})}
            onPress={() =>
              navigation.push('Diary', {filter: {companion: name}})
            }
            style={styles.mainButton}
          />
        </View>
      }>
      {ticket}
      {firstConcert && latestConcert && (
        <View style={styles.row}>
          <MemoryCard label={t('first')} concert={firstConcert} />
          {attendedCount > 1 && (
            <MemoryCard label={t('latest')} concert={latestConcert} />
          )}
        </View>
      )}
      <SharedArtistsSection companion={name} artists={details.topArtists} />
      {nextConcert && (
        <Section icon="calendar-heart" title={t('next')}>
          <ConcertRow concert={nextConcert} />
        </Section>
      )}
      <ShareImageSheet
        {...shareSheet}
        title={t('share')}
        fileName="stublight-together.png"
        image={
          <BrandedImage>
            <View style={styles.image}>
              <AppText variant="heading">{t('imageTitle', {name})}</AppText>
              {ticket}
            </View>
          </BrandedImage>
        }
      />
      <NameSheet
        {...renameSheet}
        namespace="companions"
        currentName={name}
        writeName={(database, newName, nowMs) =>
          renameCompanion(database, name, newName, nowMs)
        }
        onSaved={newName => navigation.setParams({name: newName})}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  image: {gap: 14, padding: SCREEN_GUTTER},
  mainButton: {flex: 1},
});
