import {isEqual, omit} from 'es-toolkit';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {Chip} from '../../components/primitives/Chip';
import {ChipRow} from '../../components/primitives/ChipRow';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {useFormatters} from '../../i18n/useFormatters';
import {DateFilterSheet} from './components/DateFilterSheet';
import {EntityFilterSheet} from './components/EntityFilterSheet';
import type {FilterSheetProps} from './components/FilterSheetProps';
import {NameFilterSheet} from './components/NameFilterSheet';
import {RatingFilterSheet} from './components/RatingFilterSheet';
import {StatusFilterSheet} from './components/StatusFilterSheet';
import {buildFilterChips, type FilterPreset} from './filterChips';
import {selectFilterNames} from './queries/filterQueries';

const NAME_FIELDS = ['companion', 'city', 'festivalName', 'tourName'] as const;
const SHEET_NAMES = [
  'dates',
  'artists',
  'venues',
  ...NAME_FIELDS,
  'status',
  'rating',
] as const;
type SheetName = (typeof SHEET_NAMES)[number];

interface FilterBarProps {
  filter: ConcertFilter;
  preset?: FilterPreset;
  onChange: (filter: ConcertFilter) => void;
}

/** A removable chip for each active condition, then the chips that set one. */
export const FilterBar = memo(function FilterBar({
  filter,
  preset,
  onChange,
}: FilterBarProps): ReactElement {
  const {t} = useTranslation('search');
  const {formatDate} = useFormatters();
  const namesById = useDatabaseQuery(selectFilterNames, filter) ?? {};
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  const chips = buildFilterChips(filter, preset, {formatDate, namesById});

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setOpenSheetName(name);
  }

  function getSheetProps(name: SheetName): FilterSheetProps {
    return {
      title: t(`filter.${name}`),
      isOpen: name === openSheetName,
      onClose: () => setOpenSheetName(undefined),
      filter,
      onChange: conditions => onChange({...filter, ...conditions}),
    };
  }

  // The row's key scrolls it back to its start, where a new chip appears.
  return (
    <>
      <ChipRow key={chips.length}>
        {chips.map(({label, keys}) => (
          <Chip
            key={keys.join()}
            isSelected
            label={label}
            aria-label={t('removeFilter', {label})}
            trailingIcon="close"
            onPress={() => onChange(omit(filter, keys))}
          />
        ))}
        {SHEET_NAMES.map(name => (
          <Chip
            key={name}
            label={t(`filter.${name}`)}
            trailingIcon="chevron-down"
            onPress={() => openSheet(name)}
          />
        ))}
        {!filter.favourite && (
          <Chip
            icon="heart-outline"
            label={t('chip.favourites')}
            onPress={() => onChange({...filter, favourite: true})}
          />
        )}
        {!filter.hasPhotos && (
          <Chip
            icon="image-outline"
            label={t('chip.hasPhotos')}
            onPress={() => onChange({...filter, hasPhotos: true})}
          />
        )}
      </ChipRow>
      <DateFilterSheet {...getSheetProps('dates')} />
      <EntityFilterSheet {...getSheetProps('artists')} table="artists" />
      <EntityFilterSheet {...getSheetProps('venues')} table="venues" />
      {NAME_FIELDS.map(field => (
        <NameFilterSheet key={field} {...getSheetProps(field)} field={field} />
      ))}
      <StatusFilterSheet {...getSheetProps('status')} />
      <RatingFilterSheet {...getSheetProps('rating')} />
    </>
  );
}, isEqual);
