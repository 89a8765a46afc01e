import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PremiumPrompt} from '../../../components/feedback/PremiumPrompt';
import {Icon} from '../../../components/primitives/Icon';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';

const BENEFITS = [
  {key: 'charts', icon: 'chart-bar'},
  {key: 'rankings', icon: 'trophy-outline'},
  {key: 'poster', icon: 'image-outline'},
] as const;

export function LockedYear({
  year,
  concertCount,
}: {
  year: number;
  concertCount: number;
}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'locked'});
  return (
    <>
      <PremiumPrompt
        feature="yearStats"
        title={t('title', {year, count: concertCount})}
        message={t('message')}
      />
      <ListCard>
        {BENEFITS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`${key}.title`, {year})}
            subtitle={t(`${key}.subtitle`)}
            trailing={<Icon name="lock-outline" color="textSubtle" />}
          />
        ))}
      </ListCard>
    </>
  );
}
