import {compact, difference, union} from 'es-toolkit';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {
  summarizeFestival,
  type ConcertGroup,
} from '@stublight/domain/concerts/festivalEditions';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {formatFestivalSize} from '../../../components/concerts/formatFestival';
import {RadioIcon} from '../../../components/primitives/RadioIcon';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useFormatters} from '../../../i18n/useFormatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import type {ConcertSelection} from '../../bulkEdit/useConcertSelection';

interface EntryButtonProps {
  concerts: ConcertGroup;
  selection: ConcertSelection;
  style?: StyleProp<ViewStyle>;
}

/** Opens a concert or a festival. Selecting a festival selects all its days. */
export function EntryButton({
  concerts,
  selection,
  style,
  children,
}: PropsWithChildren<EntryButtonProps>): ReactElement {
  const {t} = useTranslation('diary');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {formatConcertDate} = useFormatters();
  const [concert] = concerts;
  const isFestival = concert.festivalName !== null;
  const ids = concerts.map(({id}) => id);
  const isSelected = ids.every(id => selection.ids.has(id));
  const label = compact([
    getConcertTitle(concert),
    concert.venue.name,
    formatConcertDate(concert),
    isFestival && formatFestivalSize(summarizeFestival(concerts)),
  ]).join(', ');

  function openEntry(): void {
    navigation.push(isFestival ? 'Festival' : 'ConcertDetail', {
      concertId: concert.id,
    });
  }

  function toggleEntry(): void {
    const selectedIds = [...selection.ids];
    selection.selectIds(
      isSelected ? difference(selectedIds, ids) : union(selectedIds, ids),
    );
  }

  return (
    <Touchable
      role={selection.isActive ? 'checkbox' : 'button'}
      aria-checked={selection.isActive ? isSelected : undefined}
      aria-label={label}
      onPress={selection.isActive ? toggleEntry : openEntry}
      onLongPress={toggleEntry}
      accessibilityActions={[{name: 'longpress', label: t('select')}]}
      onAccessibilityAction={toggleEntry}
      style={style}>
      {children}
      {selection.isActive && (
        <View style={styles.mark}>
          <RadioIcon isSelected={isSelected} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    position: 'absolute',
    top: 5,
    right: 6,
    padding: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.background,
  },
}));
