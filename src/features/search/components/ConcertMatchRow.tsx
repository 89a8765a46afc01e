import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RowSelectionProps} from '../../../components/concerts/DatedRow';
import {DiaryRow} from '../../../components/concerts/DiaryRow';
import {Separator} from '../../../components/primitives/Separator';
import type {ConcertMatch} from '../../../database/search/searchPages';

interface ConcertMatchRowProps extends ConcertMatch, RowSelectionProps {
  /** Set on the first row of a group. */
  groupLabel: string | undefined;
}

/** Each query returns new objects, so the row compares its props by value. */
export const ConcertMatchRow = memo(function ConcertMatchRow({
  reasons,
  groupLabel,
  ...rowProps
}: ConcertMatchRowProps): ReactElement {
  const {t} = useTranslation('search');
  return (
    <>
      {groupLabel !== undefined && (
        <View style={styles.separator}>
          <Separator label={groupLabel} />
        </View>
      )}
      <DiaryRow
        {...rowProps}
        detail={reasons
          .map(({kind, text}) => t(`reason.${kind}`, {text}))
          .join(' · ')}
      />
    </>
  );
}, isEqual);

const styles = StyleSheet.create({
  separator: {paddingTop: 8, paddingBottom: 4},
});
