import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';

const BENEFITS = [
  {name: 'playlists', icon: 'playlist-music'},
  {name: 'fullSongs', icon: 'headphones'},
  {name: 'previews', icon: 'play-circle-outline'},
] as const;

export function MusicLinkBenefits(): ReactElement {
  const {t} = useTranslation('music');
  return (
    <ListCard>
      {BENEFITS.map(({name, icon}) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`benefits.${name}.title`)}
          subtitle={t(`benefits.${name}.message`)}
        />
      ))}
    </ListCard>
  );
}
