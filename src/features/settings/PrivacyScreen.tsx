import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {LEGAL_PAGE_PATHS} from '@stublight/domain/account/legalPagePaths';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {ScrollScreen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {StepTitle} from '../../components/layout/StepTitle';
import {AppText} from '../../components/primitives/AppText';
import {Card} from '../../components/primitives/Card';
import {Icon} from '../../components/primitives/Icon';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useApiUrl} from '../../http/ApiUrlContext';
import {CrashReportsRow} from './components/CrashReportsRow';

const TOPICS = [
  {name: 'storage', icon: 'lock-outline'},
  {name: 'sharing', icon: 'share-variant-outline'},
  {name: 'services', icon: 'cloud-outline'},
  {name: 'deletion', icon: 'delete-outline'},
  {name: 'crashes', icon: 'bug-outline'},
] as const;

const DOCUMENTS = ['privacy', 'terms'] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'privacy'});
  const apiUrl = useApiUrl();
  return (
    <ScrollScreen title={t('title')}>
      <StepTitle title={t('heading')} description={t('description')} />
      {TOPICS.map(({name, icon}) => (
        <Section key={name} icon={icon} title={t(`${name}.title`)}>
          <Card>
            <AppText>{t(`${name}.text`, {days: PURGE_AFTER_DAYS})}</AppText>
          </Card>
        </Section>
      ))}
      <ListCard>
        <CrashReportsRow />
      </ListCard>
      <ListCard>
        {DOCUMENTS.map(name => (
          <ListRow
            key={name}
            role="link"
            icon="file-document-outline"
            tone="neutral"
            title={t(`documents.${name}`)}
            trailing={<Icon name="open-in-new" color="textSubtle" />}
            onPress={() => Linking.openURL(apiUrl + LEGAL_PAGE_PATHS[name])}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
