import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {StubOutcome} from '../../../../components/concerts/StubOutcome';
import {StubEdgeText, StubText} from '../../../../components/concerts/StubText';
import {useFormatters} from '../../../../i18n/useFormatters';
import {createThemedStyles} from '../../../../theme/createThemedStyles';
import type {DiaryEntry} from '../../queries/selectDiaryEntries';

const MAX_LARGE_NAME_LENGTH = 7;

function TornEdge({side}: {side: 'left' | 'right'}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.edge, {[side]: -9}]}>
      <View style={styles.corner} />
      {range(5).map(index => (
        <View key={index} style={styles.hole} />
      ))}
      <View style={styles.corner} />
    </View>
  );
}

export function RollStub({concerts}: DiaryEntry): ReactElement {
  const {t} = useTranslation('diary');
  const styles = useStyles();
  const {formatConcertDate} = useFormatters();
  const [concert] = concerts;
  const {headliner, venue, status} = concert;
  const palette = getArtworkPalette(headliner);
  return (
    <>
      <PaletteSurface palette={palette} fill="primary" style={styles.paper}>
        <StubEdgeText text={t('admitOne')} />
        <View style={[styles.panel, {borderColor: palette.dark}]}>
          <StubText
            variant="stubTitle"
            align="center"
            numberOfLines={2}
            style={[
              styles.name,
              headliner.name.length > MAX_LARGE_NAME_LENGTH && styles.longName,
            ]}>
            {headliner.name}
          </StubText>
          {status === 'attended' ? (
            <StubText variant="stubCaption" align="center" numberOfLines={2}>
              {venue.name}
            </StubText>
          ) : (
            <StubOutcome concerts={concerts} />
          )}
          <StubText variant="stubValue">{formatConcertDate(concert)}</StubText>
        </View>
        <StubEdgeText
          text={t('serialNumber', {
            number: concert.localDate.slice(5).replace('-', ''),
          })}
        />
      </PaletteSurface>
      <TornEdge side="left" />
      <TornEdge side="right" />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  paper: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: 5,
    paddingVertical: 7,
  },
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 4,
    borderRadius: 8,
    borderWidth: 1.5,
  },
  name: {textTransform: 'uppercase'},
  longName: {fontSize: 13, lineHeight: 15},
  edge: {
    position: 'absolute',
    top: -9,
    bottom: -9,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  corner: {
    width: 18,
    height: 18,
    borderRadius: 9,
    backgroundColor: colors.background,
  },
  hole: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.background,
  },
}));
