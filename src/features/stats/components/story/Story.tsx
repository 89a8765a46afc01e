import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {useIsNarrowLayout} from '../../../../components/layout/useIsNarrowLayout';
import {Button} from '../../../../components/primitives/Button';
import {useSheet} from '../../../../components/sheets/useSheet';
import {useAppNavigation} from '../../../../components/useAppNavigation';
import {SCREEN_GUTTER} from '../../../../theme/metrics';
import type {YearReview} from '../../queries/selectYearReview';
import {listStoryPages, type StoryPage} from './listStoryPages';
import {SharePageSheet} from './SharePageSheet';
import {StoryBackground} from './StoryBackground';
import {StoryHeader} from './StoryHeader';
import {PRIVATE_DETAILS} from './StoryPageProps';

const SWIPE_ACTIVATION_DISTANCE = 24;

/** Turns its pages on a tap, a swipe or the header's buttons, and never on a timer. */
export function Story({review}: {review: YearReview}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'review'});
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowLayout();
  const {width} = useWindowDimensions();
  const [shareSheet, openShareSheet] = useSheet();
  const [pageName, setPageName] = useState<StoryPage['name']>();
  const pages = listStoryPages(review);
  const page = pages.find(({name}) => name === pageName) ?? pages[0];
  const pageIndex = pages.indexOf(page);
  const {Content, palette} = page;

  function turnPage(offset: number): void {
    setPageName((pages[pageIndex + offset] ?? page).name);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({translationX}) => turnPage(translationX < 0 ? 1 : -1));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SWIPE_ACTIVATION_DISTANCE / 2)
    .onEnd(({x}) => turnPage(x < width / 3 ? -1 : 1));

  return (
    <>
      <StoryBackground
        palette={palette}
        style={[styles.story, {paddingTop: insets.top}]}>
        {isFocused && <StatusBar barStyle="dark-content" />}
        <StoryHeader
          review={review}
          palette={palette}
          pageIndex={pageIndex}
          pageCount={pages.length}
          onTurnPage={turnPage}
        />
        <ScrollView
          key={page.name}
          tabIndex={0}
          bounces={false}
          contentContainerStyle={styles.page}>
          <GestureDetector gesture={Gesture.Race(swipeGesture, tapGesture)}>
            <View collapsable={false} style={styles.page}>
              <Content
                review={review}
                palette={palette}
                shownDetails={PRIVATE_DETAILS}
              />
            </View>
          </GestureDetector>
        </ScrollView>
        <PaletteSurface
          palette={palette}
          fill="dark"
          style={[styles.footer, {paddingBottom: insets.bottom + 8}]}>
          <Button
            variant="secondary"
            label={t(`${page.name}.action`)}
            onPress={() => navigation.navigate(page.link)}
            style={styles.button}
          />
          <Button
            variant="inverse"
            icon="export-variant"
            label={t(isNarrow ? 'share' : 'sharePage')}
            onPress={openShareSheet}
            style={styles.button}
          />
        </PaletteSurface>
      </StoryBackground>
      <SharePageSheet
        key={page.name}
        {...shareSheet}
        review={review}
        page={page}
      />
    </>
  );
}

const styles = StyleSheet.create({
  story: {flex: 1},
  page: {flexGrow: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginTop: -1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 8,
  },
  button: {flexGrow: 1, paddingHorizontal: 10},
});
