import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {createThemedStyles} from '../../../theme/createThemedStyles';

const EXAMPLE_ROWS = [
  ['4/3/2019', 'Foals; Yak', 'Rock City'],
  ['June 2008', 'Radiohead', 'Victoria Park'],
];

const MIN_SCALED_WIDTH = 310;

/** An illustration of the simplest file. Large text leaves no room for it. */
export function ExampleTable(): ReactElement | null {
  const {t} = useTranslation('csvImport');
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  if (width / fontScale < MIN_SCALED_WIDTH) return null;

  const headers = [t('fields.date'), t('fields.artist'), t('fields.venue')];
  return (
    <Card
      accessible
      role="img"
      aria-label={t('pick.example')}
      style={styles.table}>
      {[headers, ...EXAMPLE_ROWS].map(cells => (
        <View
          key={cells[0]}
          style={[
            styles.row,
            cells === headers ? styles.headerRow : styles.bodyRow,
          ]}>
          {cells.map(cell => (
            <AppText
              key={cell}
              variant={cells === headers ? 'overline' : 'caption'}
              color={cells === headers ? 'accentText' : 'text'}
              style={styles.cell}>
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {padding: 0, overflow: 'hidden'},
  row: {flexDirection: 'row', paddingHorizontal: 14, paddingVertical: 11},
  headerRow: {backgroundColor: colors.accentTint},
  bodyRow: {borderTopWidth: 1, borderColor: colors.outline},
  cell: {flex: 1},
}));
