import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {ScrollScreen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {AppText} from '../../components/primitives/AppText';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {settingsChanged} from '../../store/settingsSlice';
import {DefaultReminderPicker} from './components/DefaultReminderPicker';
import {PermissionNotice} from './components/PermissionNotice';

export function ReminderSettingsScreen(): ReactElement {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const isMorningAfterEnabled = useAppSelector(
    state => state.settings.isMorningAfterEnabled,
  );

  return (
    <ScrollScreen title={t('title')}>
      <PermissionNotice />
      <Section icon="bell-outline" title={t('settings.defaultTitle')}>
        <DefaultReminderPicker />
        <AppText variant="caption" color="textSubtle">
          {t('settings.defaultHint')}
        </AppText>
      </Section>
      <Section icon="weather-sunset-up" title={t('settings.afterTitle')}>
        <ListCard>
          <SwitchRow
            icon="star-outline"
            title={t('settings.morningAfterTitle')}
            subtitle={t('settings.morningAfterMessage')}
            value={isMorningAfterEnabled}
            onValueChange={value =>
              dispatch(settingsChanged({isMorningAfterEnabled: value}))
            }
          />
        </ListCard>
      </Section>
      <Section icon="cellphone" title={t('settings.elsewhereTitle')}>
        <ListCard>
          <ListRow
            icon="timer-outline"
            title={t('settings.countdownTitle')}
            subtitle={t('settings.countdownMessage')}
          />
          <ListRow
            icon="widgets-outline"
            title={t('settings.widgetTitle')}
            subtitle={t('settings.widgetMessage')}
          />
          <ListRow
            icon="microphone-outline"
            title={t('settings.voiceTitle')}
            subtitle={t('settings.voiceMessage')}
          />
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}
