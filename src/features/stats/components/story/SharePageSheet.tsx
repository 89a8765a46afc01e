import {union, without} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {SwitchRow} from '../../../../components/forms/SwitchRow';
import {AppText} from '../../../../components/primitives/AppText';
import {ListCard} from '../../../../components/primitives/ListCard';
import type {SheetState} from '../../../../components/sheets/Sheet';
import {SCREEN_GUTTER} from '../../../../theme/metrics';
import {BrandMark} from '../../../sharing/BrandMark';
import {ShareImageSheet} from '../../../sharing/ShareImageSheet';
import type {YearReview} from '../../queries/selectYearReview';
import type {StoryPage} from './listStoryPages';
import {StoryBackground} from './StoryBackground';
import type {PrivateDetail} from './StoryPageProps';

interface SharePageSheetProps extends SheetState {
  review: YearReview;
  page: StoryPage;
}

export function SharePageSheet({
  review,
  page,
  ...sheetState
}: SharePageSheetProps): ReactElement {
  const {Content, palette, privateDetails = []} = page;
  const {t} = useTranslation('stats', {keyPrefix: 'review'});
  const [shownDetails, setShownDetails] = useState<PrivateDetail[]>([]);
  return (
    <ShareImageSheet
      {...sheetState}
      title={t('sharePage')}
      fileName={`stublight-${review.year}.png`}
      image={
        <StoryBackground palette={palette} style={styles.image}>
          <AppText variant="overline" style={styles.overline}>
            {t('imageOverline', {year: review.year})}
          </AppText>
          <Content
            review={review}
            palette={palette}
            shownDetails={shownDetails}
          />
          <PaletteSurface palette={palette} fill="dark" style={styles.brand}>
            <BrandMark />
          </PaletteSurface>
        </StoryBackground>
      }>
      {privateDetails.length > 0 && (
        <ListCard>
          {privateDetails.map(detail => (
            <SwitchRow
              key={detail}
              title={t(`include.${detail}`)}
              value={shownDetails.includes(detail)}
              onValueChange={isShown =>
                setShownDetails(
                  isShown
                    ? union(shownDetails, [detail])
                    : without(shownDetails, detail),
                )
              }
            />
          ))}
        </ListCard>
      )}
    </ShareImageSheet>
  );
}

const styles = StyleSheet.create({
  // 9:16 at the width of a shared image.
  image: {minHeight: 694},
  overline: {padding: SCREEN_GUTTER, paddingBottom: 6},
  brand: {
    alignItems: 'flex-start',
    marginTop: -1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 14,
  },
});
