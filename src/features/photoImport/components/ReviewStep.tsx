import {sumBy} from 'es-toolkit';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {Screen} from '../../../components/layout/Screen';
import {CardList, CardListSkeleton} from '../../../components/lists/CardList';
import {Button} from '../../../components/primitives/Button';
import {IconButton} from '../../../components/primitives/IconButton';
import {Separator} from '../../../components/primitives/Separator';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import type {PickedPhoto} from '../../attachments/readPhoto';
import {pinVenues} from '../pinVenues';
import {
  listCaptureNights,
  planPhotoImport,
  type PhotoMatch,
  type UnmatchedNight,
} from '../planPhotoImport';
import {selectPhotoTargets} from '../queries/selectPhotoTargets';
import type {ChoiceProps} from './ChoiceProps';
import {MatchCard} from './MatchCard';
import {PhotoChoiceSheet} from './PhotoChoiceSheet';
import {PlanSummary} from './PlanSummary';
import {UnmatchedNightCard} from './UnmatchedNightCard';

/** A camera roll has many nights without a concert, so the rest of them follow the matches. */
const LEADING_NIGHT_COUNT = 2;

interface ReviewStepProps extends ChoiceProps {
  photos: PickedPhoto[];
  onPickMore: () => void;
  onAdd: (matches: PhotoMatch[]) => void;
}

export function ReviewStep({
  photos,
  onPickMore,
  onAdd,
  ...choiceProps
}: ReviewStepProps): ReactElement {
  const {choices} = choiceProps;
  const {t} = useTranslation(['photoImport', 'diary']);
  const runMutation = useDatabaseMutation();
  const targets = useTimeDependentQuery(
    selectPhotoTargets,
    listCaptureNights(photos),
  );
  const plan = useMemo(
    () => targets && planPhotoImport(photos, targets, choices),
    [photos, targets, choices],
  );
  const [openConcertId, setOpenConcertId] = useState<string>();
  const {matches = [], unmatchedNights = []} = plan ?? {};
  const includedMatches = matches.filter(match => match.photosToAdd.length > 0);
  const photoCount = sumBy(includedMatches, match => match.photosToAdd.length);
  const laterNights = unmatchedNights.slice(LEADING_NIGHT_COUNT);
  const items = [
    ...unmatchedNights.slice(0, LEADING_NIGHT_COUNT),
    ...(matches.length > 0
      ? [t('matchCount', {count: matches.length}), ...matches]
      : []),
    ...(laterNights.length > 0
      ? [t('laterNights', {count: laterNights.length}), ...laterNights]
      : []),
  ];

  function confirmPlan(): void {
    const pinnedMatches = matches.filter(({concert}) =>
      choices.pinnedConcertIds.includes(concert.id),
    );
    runMutation((database, nowMs) => pinVenues(database, pinnedMatches, nowMs));
    onAdd(matches);
  }

  function renderItem({
    item,
  }: {
    item: string | PhotoMatch | UnmatchedNight;
  }): ReactElement {
    if (typeof item === 'string') return <Separator label={item} />;
    if ('night' in item)
      return <UnmatchedNightCard {...item} {...choiceProps} />;
    return (
      <MatchCard
        match={item}
        onOpen={() => setOpenConcertId(item.concert.id)}
        {...choiceProps}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      backButton="close"
      headerAction={
        <IconButton
          icon="image-plus-outline"
          label={t('pickMore')}
          onPress={onPickMore}
        />
      }
      footer={
        <Button
          label={t('confirm', {
            photos: t('diary:photoCount', {count: photoCount}),
            count: includedMatches.length,
          })}
          disabled={photoCount === 0}
          onPress={confirmPlan}
        />
      }>
      {plan ? (
        <CardList
          data={items}
          renderItem={renderItem}
          ListHeaderComponent={<PlanSummary plan={plan} photos={photos} />}
        />
      ) : (
        <CardListSkeleton />
      )}
      <PhotoChoiceSheet
        match={matches.find(({concert}) => concert.id === openConcertId)}
        onClose={() => setOpenConcertId(undefined)}
        {...choiceProps}
      />
      <DiscardGuard hasUnsavedChanges={photoCount > 0} />
    </Screen>
  );
}
