import {useState, type ComponentType, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {hasStartTime, type ConcertFormValues} from '../concertFormValues';
import {useFormField} from '../useFormField';
import {CompanionsField} from './CompanionsField';
import {DoorsTimeField} from './DoorsTimeField';
import {EndTimeField} from './EndTimeField';
import {
  FestivalField,
  NotesField,
  SetlistField,
  TourField,
  type SectionProps,
} from './OptionalTextFields';
import {PriceAndSeatFields} from './PriceAndSeatFields';

export type SectionName =
  | 'doorsTime'
  | 'endTime'
  | 'tour'
  | 'festival'
  | 'setlist'
  | 'notes'
  | 'priceAndSeat'
  | 'companions';

interface OptionalSection {
  name: SectionName;
  Fields: ComponentType<SectionProps>;
  hasContent: (values: ConcertFormValues) => boolean;
}

const SECTIONS: OptionalSection[] = [
  {
    name: 'doorsTime',
    Fields: DoorsTimeField,
    hasContent: values => values.doorsTime !== null,
  },
  {
    name: 'endTime',
    Fields: EndTimeField,
    hasContent: values => values.endTime !== null,
  },
  {
    name: 'tour',
    Fields: TourField,
    hasContent: values => values.tourName !== '',
  },
  {
    name: 'festival',
    Fields: FestivalField,
    hasContent: values => values.festivalName !== '',
  },
  {
    name: 'setlist',
    Fields: SetlistField,
    hasContent: values => values.setlistText !== '',
  },
  {
    name: 'notes',
    Fields: NotesField,
    hasContent: values => values.notes !== '',
  },
  {
    name: 'priceAndSeat',
    Fields: PriceAndSeatFields,
    hasContent: values => values.priceText !== '' || values.seat !== '',
  },
  {
    name: 'companions',
    Fields: CompanionsField,
    hasContent: values => values.companions.length > 0,
  },
];

/** Shows the sections that have content, and a chip that unfolds each of the others. */
export function OptionalSections({
  concertId,
  focusedSection,
}: {
  concertId?: string;
  focusedSection?: SectionName;
}): ReactElement {
  const {t} = useTranslation('concertForm');
  const {getValues} = useFormContext<ConcertFormValues>();
  const date = useFormField('date').value;
  const startTime = useFormField('startTime').value;
  const [filledSections] = useState(() =>
    SECTIONS.filter(section => section.hasContent(getValues())),
  );
  const [unfoldedNames, setUnfoldedNames] = useState(
    focusedSection ? [focusedSection] : [],
  );

  const sections = SECTIONS.filter(
    ({name}) => name !== 'endTime' || hasStartTime({date, startTime}),
  );
  const isOpen = (section: OptionalSection): boolean =>
    filledSections.includes(section) || unfoldedNames.includes(section.name);

  return (
    <>
      {sections.filter(isOpen).map(({name, Fields}) => (
        <Fields
          key={name}
          concertId={concertId}
          autoFocus={unfoldedNames.includes(name)}
        />
      ))}
      <ChipGroup>
        {sections
          .filter(section => !isOpen(section))
          .map(({name}) => (
            <Chip
              key={name}
              icon="plus"
              label={t(`sections.${name}`)}
              onPress={() => setUnfoldedNames([...unfoldedNames, name])}
            />
          ))}
      </ChipGroup>
    </>
  );
}
