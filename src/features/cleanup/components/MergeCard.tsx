import {without} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MergeSuggestion} from '@stublight/domain/cleanup/cleanupTypes';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {formatEntityName} from '../../../components/entities/formatEntityName';
import {IconTile} from '../../../components/primitives/IconTile';
import {Touchable} from '../../../components/primitives/Touchable';
import {SuggestionCard, type CardProps} from './SuggestionCard';
import {NewName, OldName, Transformation} from './Transformation';

const IMAGE_SIZE = 40;
const SUBJECT_ICONS = {venues: 'map-marker', companions: 'account'} as const;

/** A press on a spelling makes it the one that is kept. */
export function MergeCard({
  suggestion,
  ...cardProps
}: CardProps<MergeSuggestion>): ReactElement {
  const {t} = useTranslation('cleanup');
  const [chosenId, setChosenId] = useState<string>();
  const {subject, concertCount} = suggestion;
  const spellings = [suggestion.target, ...suggestion.sources];
  const target = spellings.find(({id}) => id === chosenId) ?? suggestion.target;
  const sources = without(spellings, target);
  return (
    <SuggestionCard
      {...cardProps}
      suggestion={{...suggestion, sources, target}}
      title={t('merge.title')}
      caption={t(`merge.caption.${subject}`, {count: concertCount})}
      acceptLabel={t('merge.accept')}>
      <Transformation
        before={sources.map(source => (
          <Touchable
            key={source.id}
            aria-label={t('merge.keepInstead', {
              name: formatEntityName(source),
            })}
            onPress={() => setChosenId(source.id)}
            style={styles.source}>
            <OldName name={formatEntityName(source)} icon="swap-horizontal" />
          </Touchable>
        ))}>
        <NewName
          name={target.name}
          caption={target.city}
          image={
            subject === 'artists' ? (
              <ArtistImage artist={target} size={IMAGE_SIZE} />
            ) : (
              <IconTile icon={SUBJECT_ICONS[subject]} size={IMAGE_SIZE} />
            )
          }
        />
      </Transformation>
    </SuggestionCard>
  );
}

const styles = StyleSheet.create({
  source: {flexShrink: 1},
});
