import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TicketFan} from '../../../components/artwork/TicketFan';
import {ScrollScreen} from '../../../components/layout/Screen';
import {StepTitle} from '../../../components/layout/StepTitle';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';

const POINTS = [
  {name: 'matching', icon: 'calendar-check-outline'},
  {name: 'review', icon: 'eye-check-outline'},
  {name: 'privacy', icon: 'lock-outline'},
] as const;

export function PickStep({onPick}: {onPick: () => void}): ReactElement {
  const {t} = useTranslation('photoImport');
  return (
    <ScrollScreen
      title={t('title')}
      backButton="close"
      footer={
        <Button
          icon="image-multiple-outline"
          label={t('pick.action')}
          onPress={onPick}
        />
      }>
      <TicketFan />
      <StepTitle title={t('pick.title')} description={t('pick.description')} />
      <ListCard>
        {POINTS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`pick.${name}.title`)}
            subtitle={t(`pick.${name}.subtitle`)}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
