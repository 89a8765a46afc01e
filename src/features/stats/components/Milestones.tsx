import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {Separator} from '../../../components/primitives/Separator';
import type {Milestone} from '../queries/selectMilestones';

export function Milestones({
  milestones,
}: {
  milestones: Milestone[];
}): ReactElement[] {
  const {t} = useTranslation('stats');
  return milestones.map(({ordinal, concert}) => (
    <Fragment key={ordinal}>
      <Separator label={t('milestone', {count: ordinal, ordinal: true})} />
      <ConcertRow concert={concert} />
    </Fragment>
  ));
}
