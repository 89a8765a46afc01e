import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';

const SOURCES = [
  {source: 'setlist', icon: 'format-list-numbered'},
  {source: 'topSongs', icon: 'star-outline'},
] as const;

export type PlaylistSource = (typeof SOURCES)[number]['source'];

interface SourceChipsProps {
  selectedSource: PlaylistSource;
  onSelect: (source: PlaylistSource) => void;
}

export function SourceChips({
  selectedSource,
  onSelect,
}: SourceChipsProps): ReactElement {
  const {t} = useTranslation('playlists');
  return (
    <ChipGroup>
      {SOURCES.map(({source, icon}) => (
        <Chip
          key={source}
          role="radio"
          icon={icon}
          label={t(`sources.${source}`)}
          isSelected={source === selectedSource}
          onPress={() => onSelect(source)}
        />
      ))}
    </ChipGroup>
  );
}
