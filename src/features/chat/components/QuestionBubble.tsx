import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';

export function QuestionBubble({question}: {question: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText
        role="heading"
        selectable
        variant="bodyStrong"
        color="onAccentFill">
        {question}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    marginTop: 8,
    marginBottom: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.ticket,
    borderBottomRightRadius: 6,
    backgroundColor: colors.accentFill,
  },
}));
