import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LineupEntryInput} from '@stublight/domain/concerts/concertInput';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {IconButton} from '../../../components/primitives/IconButton';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

interface LineupEntryRowProps {
  entry: LineupEntryInput;
  canBeMissed: boolean;
  onChange: (entry: LineupEntryInput) => void;
  onRemove: () => void;
}

export function LineupEntryRow({
  entry,
  canBeMissed,
  onChange,
  onRemove,
}: LineupEntryRowProps): ReactElement {
  const {t} = useTranslation(['concertForm', 'common']);
  const isNarrow = useIsNarrowLayout();
  const {artist, role, wasSeen} = entry;
  const isHeadliner = role === 'headliner';
  const hasSeenToggle = canBeMissed || !wasSeen;

  return (
    <View style={styles.row}>
      <View style={[styles.artist, isNarrow && styles.fullWidth]}>
        <ArtistImage artist={artist} size={36} isRound />
        <View style={styles.text}>
          <AppText
            variant="input"
            color={wasSeen ? 'text' : 'textSubtle'}
            numberOfLines={2}
            style={!wasSeen && styles.missedName}>
            {artist.name}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {wasSeen ? t(`role.${role}`) : t('common:status.missed')}
          </AppText>
        </View>
      </View>
      <IconButton
        role="checkbox"
        aria-checked={isHeadliner}
        variant="plain"
        color={isHeadliner ? 'emphasis' : 'textSubtle'}
        icon={isHeadliner ? 'star-circle' : 'star-circle-outline'}
        label={t('isHeadliner', {name: artist.name})}
        onPress={() =>
          onChange({...entry, role: isHeadliner ? 'support' : 'headliner'})
        }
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
      <IconButton
        variant="plain"
        color="textSubtle"
        icon="close"
        label={t('remove', {name: artist.name})}
        onPress={onRemove}
        style={styles.removeButton}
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
  removeButton: {marginRight: -8},
});
