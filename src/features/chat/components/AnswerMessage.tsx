import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {FONTS} from '../../../theme/typography';
import type {Answer} from '../answers/AnswerScope';
import {splitEmphasis} from '../answers/emphasis';
import {CitedConcerts} from './CitedConcerts';

export function AnswerMessage({text, citedConcertIds}: Answer): ReactElement {
  return (
    <View style={styles.message}>
      <AppText selectable>
        {splitEmphasis(text).map((part, index) => (
          <AppText key={index} style={index % 2 === 1 && styles.emphasis}>
            {part}
          </AppText>
        ))}
      </AppText>
      {citedConcertIds.length > 0 && (
        <CitedConcerts concertIds={citedConcertIds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {gap: 10, marginBottom: 12},
  emphasis: {fontFamily: FONTS.extraBold},
});
