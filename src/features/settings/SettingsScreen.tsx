import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {TabHeader} from '../../components/layout/TabHeader';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {Separator} from '../../components/primitives/Separator';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useCapabilities} from '../../store/capabilitiesApi';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {AccountActionsCard} from '../account/AccountActionsCard';
import {AccountTicket} from '../account/AccountTicket';
import {ModelConsentRow} from '../modelConsent/ModelConsentRow';
import {SubscriptionRow} from '../premium/SubscriptionRow';
import {CrashReportsRow} from './components/CrashReportsRow';
import {DiaryCard} from './components/DiaryCard';
import {PreferencesCard} from './components/PreferencesCard';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const modelDisclosure = useCapabilities()?.modelDisclosure;
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <>
      <TabHeader title={t('common:tabs.Settings')} />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <AccountTicket />
        <ListCard>
          <ListRow
            icon="account-outline"
            title={t('account.title')}
            subtitle={t('account.subtitle')}
            onPress={() => navigation.navigate('AccountSettings')}
          />
          <SubscriptionRow />
        </ListCard>
        <Separator label={t('preferences')} />
        <PreferencesCard />
        <Separator label={t('diary')} />
        <DiaryCard />
        <Separator label={t('common:appName')} />
        <ListCard>
          {modelDisclosure && <ModelConsentRow disclosure={modelDisclosure} />}
          <CrashReportsRow />
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            subtitle={t('about.subtitle')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <AccountActionsCard />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 24},
});
