import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {MAX_ATTACHMENTS_PER_CONCERT} from '@stublight/domain/limits';
import {Notice} from '../../../components/feedback/Notice';
import {useFormatters} from '../../../i18n/useFormatters';
import type {PhotoMatch} from '../planPhotoImport';

/** Names the photos by their time, because iOS gives picked files random names. */
export function LimitNotice({
  match: {concert, photosOverLimit},
}: {
  match: PhotoMatch;
}): ReactElement | null {
  const {t} = useTranslation('photoImport');
  const {formatTime} = useFormatters();
  const [firstPhoto] = photosOverLimit;
  if (firstPhoto === undefined) return null;
  return (
    <Notice
      tone="warning"
      message={t('overLimit', {
        count: photosOverLimit.length,
        title: getConcertTitle(concert),
        time: formatTime(firstPhoto.captureTime.slice(11, 16)),
        maxCount: MAX_ATTACHMENTS_PER_CONCERT,
      })}
    />
  );
}
