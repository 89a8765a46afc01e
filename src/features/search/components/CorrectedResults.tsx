import type {Database} from '@nozbe/watermelondb';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../../components/feedback/Notice';
import type {SearchSegment} from '../../../database/search/loadSearchIndexes';
import {selectSearchedText} from '../../../database/search/searchPages';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {SearchResults, type SearchResultsProps} from './SearchResults';

/** Returns both texts, since the field is already a keystroke ahead of the result. */
async function selectSpelling(
  database: Database,
  segment: SearchSegment,
  typedText: string,
): Promise<{typedText: string; searchedText: string}> {
  const searchedText = await selectSearchedText(database, segment, typedText);
  return {typedText, searchedText};
}

/** The results for `typedText`, or for its corrected spelling under a notice. */
export function CorrectedResults({
  typedText,
  ...resultsProps
}: Omit<SearchResultsProps, 'text'> & {typedText: string}): ReactElement {
  const {t} = useTranslation('search');
  const spelling = useDatabaseQuery(
    selectSpelling,
    resultsProps.segment,
    typedText.trim(),
  );
  const text = spelling?.searchedText ?? typedText;
  return (
    <>
      {spelling && spelling.typedText !== text && (
        <View aria-live="polite" style={styles.notice}>
          <Notice icon="auto-fix" message={t('corrected', spelling)} />
        </View>
      )}
      <SearchResults {...resultsProps} text={text} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {paddingTop: 2, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 4},
});
