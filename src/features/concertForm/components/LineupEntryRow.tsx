import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {IconButton} from '../../../components/primitives/IconButton';
import {Touchable} from '../../../components/primitives/Touchable';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {useFormField} from '../useFormField';
import {useFormStatus} from '../useFormStatus';
import type {LineupEntryInput} from '@stublight/domain/concerts/concertInput';

interface LineupEntryRowProps {
  entry: LineupEntryInput;
  onChange: (entry: LineupEntryInput) => void;
  onRemove: () => void;
}

export function LineupEntryRow({
  entry,
  onChange,
  onRemove,
}: LineupEntryRowProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const isNarrow = useIsNarrowLayout();
  const {artist, role, wasSeen} = entry;
  const isHeadliner = role === 'headliner';
  const hasSeveralArtists = useFormField('lineup').value.length > 1;
  const hasSeenToggle =
    (useFormStatus() === 'attended' && hasSeveralArtists) || !wasSeen;

  return (
    <View style={styles.row}>
      <View style={[styles.artist, isNarrow && styles.fullWidth]}>
        <ArtistImage artist={artist} size={36} isRound />
        <AppText
          variant="input"
          color={wasSeen ? 'text' : 'textSubtle'}
          numberOfLines={2}
          style={[styles.name, !wasSeen && styles.missedName]}>
          {artist.name}
        </AppText>
      </View>
      <Touchable
        role="checkbox"
        aria-checked={isHeadliner}
        aria-label={t('isHeadliner', {name: artist.name})}
        onPress={() =>
          onChange({...entry, role: isHeadliner ? 'support' : 'headliner'})
        }
        style={styles.roleToggle}>
        <Badge
          tone={isHeadliner ? 'accent' : 'neutral'}
          label={t(`role.${role}`)}
        />
      </Touchable>
      {hasSeenToggle && (
        <IconButton
          role="checkbox"
          aria-checked={wasSeen}
          variant="plain"
          color={wasSeen ? 'accentText' : 'textSubtle'}
          icon={wasSeen ? 'eye-outline' : 'eye-off-outline'}
          label={t('wasSeen', {name: artist.name})}
          onPress={() => onChange({...entry, wasSeen: !wasSeen})}
          style={styles.iconButton}
        />
      )}
      <IconButton
        variant="plain"
        color="textSubtle"
        icon="close"
        label={t('remove', {name: artist.name})}
        onPress={onRemove}
        style={styles.iconButton}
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
  name: {flex: 1},
  missedName: {textDecorationLine: 'line-through'},
  roleToggle: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  iconButton: {marginRight: -8},
});
