import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {createThemedStyles} from '../../../theme/createThemedStyles';

const EXAMPLE_ROWS = [
  ['2019-03-04', 'Foals; Yak', 'Rock City'],
  ['June 2008', 'Radiohead', 'Victoria Park'],
];

/** An illustration of the simplest file, whose text keeps its size. */
export function ExampleTable(): ReactElement {
  const {t} = useTranslation('csvImport');
  const styles = useStyles();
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
              allowFontScaling={false}
              numberOfLines={1}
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
