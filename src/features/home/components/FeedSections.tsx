import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/primitives/Button';
import {Separator} from '../../../components/primitives/Separator';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {ConcertCards} from '../../festivals/ConcertCards';
import type {HomeFeed} from '../queries/selectHomeFeed';
import {takeFirstCards} from '../takeFirstCards';
import {OnThisDayStrip} from './OnThisDayStrip';

/** How many cards a phone shows before the user scrolls. */
const INITIAL_CARD_COUNTS = {belowTicket: 3, withoutTicket: 5};

/** Renders the cards of the first screenful at once, and the others in the background. */
export function FeedSections({feed}: {feed: HomeFeed}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const cardCount = useDeferredValue(
    Infinity,
    INITIAL_CARD_COUNTS[feed.featured ? 'belowTicket' : 'withoutTicket'],
  );
  const {upcoming, onThisDay, recent} = takeFirstCards(feed, cardCount);
  return (
    <>
      {upcoming.length > 0 && <Separator label={t('comingUp')} />}
      <ConcertCards concerts={upcoming} />
      {feed.hasMoreUpcoming && (
        <Button
          variant="secondary"
          label={t('seeAllUpcoming')}
          onPress={() =>
            navigation.navigate('Search', {filter: {statuses: ['upcoming']}})
          }
        />
      )}
      {onThisDay.length > 0 && (
        <OnThisDayStrip concerts={onThisDay} today={feed.today} />
      )}
      {recent.length > 0 && (
        <>
          <Separator label={t('recent')} />
          <ConcertCards concerts={recent} />
          <Button
            variant="secondary"
            label={t('seeAll')}
            onPress={() => navigation.navigate('Diary')}
          />
        </>
      )}
    </>
  );
}
