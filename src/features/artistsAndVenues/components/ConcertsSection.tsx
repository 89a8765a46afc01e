import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {Section} from '../../../components/layout/Section';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Card} from '../../../components/primitives/Card';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {buildEntityFilter} from '../../../database/queries/buildEntityFilter';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import type {ConcertDraft} from '../../../routes';
import type {EntityHistory} from '../queries/selectEntityHistory';

interface ConcertsSectionProps {
  table: MergeableTable;
  entityId: string;
  history: EntityHistory;
  /** Prefills the form that the section's Add button opens. */
  draft: ConcertDraft;
}

export function ConcertsSection({
  table,
  entityId,
  history,
  draft,
}: ConcertsSectionProps): ReactElement {
  const {t} = useTranslation([table, 'common']);
  const navigation = useAppNavigation();
  const {items: concerts, totalCount} = history.latestConcerts;
  return (
    <Section
      icon="ticket-confirmation-outline"
      title={t('concerts.title')}
      action={{
        label: t('common:add'),
        accessibilityLabel: t('concerts.add'),
        onPress: () => navigation.navigate('AddConcert', {draft}),
      }}>
      {concerts.map(concert => (
        <ConcertRow
          key={concert.id}
          concert={concert}
          locationText={table === 'venues' ? concert.venue.city : undefined}
        />
      ))}
      {totalCount === 0 && (
        <Card>
          <AppText color="textSubtle">{t('concerts.empty')}</AppText>
        </Card>
      )}
      {totalCount > concerts.length && (
        <Button
          variant="secondary"
          label={t('concerts.seeAll', {totalCount})}
          onPress={() =>
            navigation.push('Search', {
              filter: buildEntityFilter(table, entityId),
            })
          }
        />
      )}
    </Section>
  );
}
