import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {
  useAccount,
  useAppSelector,
  useDefaultCurrency,
  useUnits,
} from '../../../store/hooks';
import {DefaultReminderRow} from './DefaultReminderRow';

export function PreferencesCard(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const account = useAccount();
  const colorScheme = useAppSelector(state => state.settings.colorScheme);
  const units = useUnits();
  const currency = useDefaultCurrency();
  return (
    <ListCard>
      <DefaultReminderRow />
      <ListRow
        icon="theme-light-dark"
        title={t('appearance.title')}
        subtitle={t(`appearance.${colorScheme}`)}
        onPress={() => navigation.navigate('AppearanceSettings')}
      />
      <ListRow
        icon="ruler"
        title={t('units.title')}
        subtitle={`${t(`units.${units}.title`)} · ${currency}`}
        onPress={() => navigation.navigate('UnitSettings')}
      />
      <ListRow
        icon="music"
        title={t('music.title')}
        subtitle={t(account?.musicLinked ? 'music.linked' : 'music.notLinked')}
        onPress={() => navigation.navigate('MusicSettings')}
      />
    </ListCard>
  );
}
