import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SplitSuggestion} from '@stublight/domain/cleanup/cleanupTypes';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {NAME_FIELD_ICONS} from '../../../components/forms/NamePicker';
import {IconTile} from '../../../components/primitives/IconTile';
import {SuggestionCard, type CardProps} from './SuggestionCard';
import {NewName, OldName, Transformation} from './Transformation';

const IMAGE_SIZE = 30;
const TITLE_FIELDS = ['festivalName', 'tourName'] as const;

export function SplitCard(cardProps: CardProps<SplitSuggestion>): ReactElement {
  const {t} = useTranslation('cleanup');
  const {source, billing} = cardProps.suggestion;
  const titleFields = TITLE_FIELDS.filter(field => billing[field] !== '');
  const artistCount = billing.artists.length;
  const remainderKind =
    titleFields[0] ?? (billing.remarks.length > 0 ? 'notes' : 'none');
  return (
    <SuggestionCard
      {...cardProps}
      title={t('split.title', {count: artistCount})}
      caption={
        artistCount > 1
          ? t('split.caption', {count: artistCount})
          : t(`split.remainder.${remainderKind}`)
      }
      acceptLabel={t('split.accept', {count: artistCount})}>
      <Transformation before={<OldName name={source.name} />}>
        {billing.artists.map(({name}, index) => (
          <NewName
            key={index}
            isSmall
            name={name}
            image={<ArtistImage artist={{name}} size={IMAGE_SIZE} />}
          />
        ))}
        {titleFields.map(field => (
          <NewName
            key={field}
            isSmall
            name={billing[field]}
            image={
              <IconTile icon={NAME_FIELD_ICONS[field]} size={IMAGE_SIZE} />
            }
          />
        ))}
      </Transformation>
    </SuggestionCard>
  );
}
