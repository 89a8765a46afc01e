import {sortBy} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import {
  FREE_EXTRACTIONS_PER_MONTH,
  FREE_IMPORT_ROW_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '@stublight/domain/limits';
import {GeneratedArtwork} from '../../../components/artwork/GeneratedArtwork';
import {PosterBanner} from '../../../components/artwork/PosterBanner';
import {TicketCard} from '../../../components/concerts/TicketCard';
import {AppText} from '../../../components/primitives/AppText';
import {Icon, type IconName} from '../../../components/primitives/Icon';
import {useFormatters} from '../../../i18n/useFormatters';
import type {PremiumFeature} from '../../../routes';
import {useCapabilities} from '../../../store/capabilitiesApi';

const FEATURES: {name: PremiumFeature; icon: IconName}[] = [
  {name: 'extraction', icon: 'line-scan'},
  {name: 'chat', icon: 'chat-question-outline'},
  {name: 'yearStats', icon: 'chart-box-outline'},
  {name: 'recommendations', icon: 'compass-outline'},
  {name: 'import', icon: 'file-table-outline'},
  {name: 'bios', icon: 'account-music-outline'},
];

interface PremiumTicketProps {
  title: string;
  /** Comes first in the list. */
  highlightedFeature?: PremiumFeature;
  /** Comes before the list. */
  children?: ReactNode;
}

export function PremiumTicket({
  title,
  highlightedFeature,
  children,
}: PremiumTicketProps): ReactElement {
  const {t} = useTranslation('premium');
  const {formatNumber} = useFormatters();
  const hasBios = useCapabilities()?.languageModel !== false;
  const features = sortBy(
    FEATURES.filter(({name}) => name !== 'bios' || hasBios),
    [({name}) => Number(name !== highlightedFeature)],
  );
  const limits = {
    freeExtractionCount: FREE_EXTRACTIONS_PER_MONTH,
    freeRowCount: FREE_IMPORT_ROW_COUNT,
    maxRowCount: formatNumber(MAX_IMPORT_ROW_COUNT),
  };

  return (
    <TicketCard
      top={
        <PosterBanner
          artwork={
            <GeneratedArtwork
              name="Premium"
              family="levels"
              paletteName="yolk"
            />
          }
          artworkHeight={54}
          palette={ARTWORK_PALETTES.yolk}>
          <AppText variant="overline" color="emphasis">
            {t('overline')}
          </AppText>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </PosterBanner>
      }>
      {children ? <View style={styles.rows}>{children}</View> : null}
      {/* Focusable, so that a keyboard can scroll the list. */}
      <View role="list" tabIndex={0} style={styles.rows}>
        {features.map(({name, icon}) => (
          <View key={name} accessible role="listitem" style={styles.feature}>
            <Icon name={icon} size={24} color="emphasis" />
            <View style={styles.text}>
              <AppText variant="label">{t(`features.${name}.title`)}</AppText>
              <AppText variant="caption" color="textSubtle">
                {t(`features.${name}.subtitle`, limits)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  rows: {gap: 12, paddingVertical: 4},
  feature: {flexDirection: 'row', alignItems: 'center', gap: 14},
  text: {flex: 1},
});
