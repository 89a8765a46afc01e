import {countBy, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {ConcertRow} from '../../../components/concerts/ConcertRow';
import {Notice} from '../../../components/feedback/Notice';
import {ScrollScreen} from '../../../components/layout/Screen';
import {StepTitle} from '../../../components/layout/StepTitle';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import type {FinishedImport} from '../usePhotoImport';
import {LimitNotice} from './LimitNotice';

const MAX_LISTED_CONCERT_COUNT = 20;

export function ResultStep({
  result: {concertIds, failures, skippedCount, matches},
}: {
  result: FinishedImport;
}): ReactElement {
  const {t} = useTranslation(['photoImport', 'common']);
  const navigation = useAppNavigation();
  const ids = uniq(concertIds);
  const concerts = useTimeDependentQuery(selectConcerts, {
    filter: {ids},
    limit: MAX_LISTED_CONCERT_COUNT,
  });
  const failureCounts = countBy(
    failures,
    ({match, reason}) => `${getConcertTitle(match.concert)}: ${reason}`,
  );
  return (
    <ScrollScreen
      title={t('title')}
      backButton="close"
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}>
      <StepTitle
        title={t('result.title', {count: concertIds.length})}
        description={t('result.description', {count: ids.length})}
      />
      {skippedCount > 0 && (
        <Notice
          tone="neutral"
          message={t('result.skipped', {count: skippedCount})}
        />
      )}
      {Object.entries(failureCounts).map(([reason, count]) => (
        <Notice
          key={reason}
          tone="error"
          message={t('result.failed', {count, reason})}
        />
      ))}
      {matches.map(match => (
        <LimitNotice key={match.concert.id} match={match} />
      ))}
      {concerts?.map(concert => (
        <ConcertRow key={concert.id} concert={concert} />
      ))}
    </ScrollScreen>
  );
}
