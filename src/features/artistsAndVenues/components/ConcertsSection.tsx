import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {omitRepeatedFestivalName} from '@stublight/domain/concerts/venueLabels';
import {DiaryRow} from '../../../components/concerts/DiaryRow';
import {PerformanceRow} from '../../../components/concerts/PerformanceRow';
import {Section} from '../../../components/layout/Section';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {Card} from '../../../components/primitives/Card';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {buildEntityFilter} from '../../../database/queries/buildEntityFilter';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {useFormatters} from '../../../i18n/useFormatters';
import type {ConcertDraft} from '../../../routes';
import {
  getSelectionProps,
  type ConcertSelection,
} from '../../bulkEdit/useConcertSelection';
import type {EntityHistory} from '../queries/selectEntityHistory';

interface ConcertsSectionProps {
  table: MergeableTable;
  entityId: string;
  history: EntityHistory;
  selection: ConcertSelection;
  /** Prefills the form that the section's Add button opens. */
  draft: ConcertDraft;
}

export function ConcertsSection({
  table,
  entityId,
  history,
  selection,
  draft,
}: ConcertsSectionProps): ReactElement {
  const {t} = useTranslation([table, 'common']);
  const navigation = useAppNavigation();
  const {formatConcertDate} = useFormatters();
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
      <View>
        {concerts.map(concert => {
          const rowProps = {concert, ...getSelectionProps(selection, concert)};
          return table === 'artists' ? (
            <PerformanceRow
              key={concert.id}
              {...rowProps}
              artistId={entityId}
            />
          ) : (
            <DiaryRow
              key={concert.id}
              {...rowProps}
              concert={omitRepeatedFestivalName(concert)}
              caption={formatConcertDate(concert, 'full')}
            />
          );
        })}
      </View>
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
