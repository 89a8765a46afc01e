import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PURGE_AFTER_DAYS} from '@stublight/domain/limits';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useSyncSummary} from '../useSyncSummary';

const LINKS = [
  {route: 'Import', icon: 'file-table-outline'},
  {route: 'ImportHistory', icon: 'history'},
  {route: 'Cleanup', icon: 'broom'},
  {route: 'Export', icon: 'tray-arrow-up'},
  {route: 'RecentlyDeleted', icon: 'delete-restore'},
] as const;

export function DiaryCard(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const {status, icon, tone} = useSyncSummary();
  return (
    <ListCard>
      <ListRow
        icon={icon}
        tone={tone}
        title={t('sync.title')}
        subtitle={t(`sync.status.${status}.title`)}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      {LINKS.map(link => (
        <ListRow
          key={link.route}
          icon={link.icon}
          title={t(`links.${link.route}.title`)}
          subtitle={t(`links.${link.route}.subtitle`, {days: PURGE_AFTER_DAYS})}
          onPress={() => navigation.navigate(link.route)}
        />
      ))}
    </ListCard>
  );
}
