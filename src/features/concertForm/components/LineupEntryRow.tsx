import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LineupEntryInput} from '@stublight/domain/concerts/concertInput';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {IconButton} from '../../../components/primitives/IconButton';
import {Touchable} from '../../../components/primitives/Touchable';
import {useSheet} from '../../../components/sheets/useSheet';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {hasHeadliner} from '../lineupEdits';
import {LineupEntrySheet} from './LineupEntrySheet';
import {RemoveArtistButton} from './RemoveArtistButton';

interface LineupEntryRowProps {
  concertId: string | undefined;
  entry: LineupEntryInput;
  otherEntries: LineupEntryInput[];
  canBeMissed: boolean;
  isFestival: boolean;
  onChange: (entry: LineupEntryInput) => void;
  onMakeHeadliner: () => void;
  onRemove: () => void;
}

export function LineupEntryRow({
  concertId,
  entry,
  otherEntries,
  canBeMissed,
  isFestival,
  onChange,
  onMakeHeadliner,
  onRemove,
}: LineupEntryRowProps): ReactElement {
  const {t} = useTranslation(['concertForm', 'common']);
  const isNarrow = useIsNarrowLayout();
  const [entrySheet, openEntrySheet] = useSheet();
  const {artist, role, wasSeen} = entry;
  const isHeadliner = role === 'headliner';
  const roleKey = isFestival && !isHeadliner ? 'festivalArtist' : role;
  const hasSeenToggle = canBeMissed || !wasSeen;

  function toggleHeadliner(): void {
    if (isHeadliner && hasHeadliner(otherEntries))
      onChange({...entry, role: 'support'});
    else onMakeHeadliner();
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('entry.edit', {name: artist.name})}
        onPress={openEntrySheet}
        style={[styles.artist, isNarrow && styles.fullWidth]}>
        <ArtistImage artist={artist} size={36} isRound />
        <View style={styles.text}>
          <AppText
            variant="input"
            color={wasSeen ? 'text' : 'textSubtle'}
            numberOfLines={2}
            style={!wasSeen && styles.missedName}>
            {artist.name}
          </AppText>
          <View style={styles.roleLine}>
            <AppText variant="caption" color="textSubtle">
              {wasSeen ? t(`role.${roleKey}`) : t('common:status.missed')}
            </AppText>
            <Icon name="pencil-outline" size={14} color="textSubtle" />
          </View>
        </View>
      </Touchable>
      <IconButton
        role="checkbox"
        aria-checked={isHeadliner}
        variant="plain"
        color={isHeadliner ? 'emphasis' : 'textSubtle'}
        icon={isHeadliner ? 'star-circle' : 'star-circle-outline'}
        label={t('isHeadliner', {name: artist.name})}
        onPress={toggleHeadliner}
      />
      {hasSeenToggle && (
        <IconButton
          role="checkbox"
          aria-checked={wasSeen}
          variant="plain"
          color={wasSeen ? 'accentText' : 'textSubtle'}
          icon={wasSeen ? 'eye-outline' : 'eye-off-outline'}
          label={t('wasSeen', {name: artist.name})}
          onPress={() => onChange({...entry, wasSeen: !wasSeen})}
        />
      )}
      <RemoveArtistButton
        concertId={concertId}
        entry={entry}
        onRemove={onRemove}
        onCorrectName={openEntrySheet}
      />
      <LineupEntrySheet
        {...entrySheet}
        entry={entry}
        otherEntries={otherEntries}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 4,
  },
  artist: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingRight: 4,
  },
  fullWidth: {minWidth: '100%'},
  text: {flex: 1},
  missedName: {textDecorationLine: 'line-through'},
  roleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
