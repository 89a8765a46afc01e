import {mapValues} from 'es-toolkit';
import {useRef, type PropsWithChildren, type ReactElement} from 'react';
import {
  FormProvider,
  useForm,
  type FieldErrors,
  type Resolver,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import type {ConcertInput} from '@stublight/domain/concerts/concertInput';
import {Notice} from '../../../components/feedback/Notice';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Button} from '../../../components/primitives/Button';
import {useDefaultCurrency} from '../../../store/hooks';
import {toFormValues, type ConcertFormValues} from '../concertFormValues';
import {useConcertSubmission} from '../useConcertSubmission';
import {UncertainFieldsContext} from '../useUncertaintyWarning';
import {validateConcertForm} from '../validateConcertForm';
import {DeleteConcertButton} from './DeleteConcertButton';
import {DuplicateSheet} from './DuplicateSheet';
import {FormDiscardGuard} from './FormDiscardGuard';
import {LineupField} from './LineupField';
import {OptionalSections, type SectionName} from './OptionalSections';
import {OutcomeFields} from './OutcomeFields';
import {ScheduleField} from './ScheduleField';
import {VenueField} from './VenueField';

const resolveFormValues: Resolver<ConcertFormValues, Partial<ConcertInput>> = (
  values,
  initialInput,
) => {
  const errorCodes = validateConcertForm(
    values,
    Date.now(),
    initialInput?.currency,
  );
  if (Object.keys(errorCodes).length === 0) return {values, errors: {}};
  return {
    values: {},
    errors: mapValues(errorCodes, code => ({type: String(code)})),
  };
};

interface ConcertFormProps {
  /** Unset for a concert that is not saved yet. */
  concertId?: string;
  initialInput: Partial<ConcertInput>;
  uncertainFields?: (keyof ConcertInput)[];
  focusedSection?: SectionName;
  /** Asks before closing even if the user has edited nothing. */
  hasUnsavedDraft?: boolean;
  /** True once another device has deleted the concert. */
  isDeleted?: boolean;
  /** Resolves with the concert's id. */
  onSave: (values: ConcertFormValues, nowMs: number) => Promise<string>;
}

export function ConcertForm({
  concertId,
  initialInput,
  uncertainFields = [],
  focusedSection,
  hasUnsavedDraft = false,
  isDeleted = false,
  onSave,
  children,
}: PropsWithChildren<ConcertFormProps>): ReactElement {
  const {t} = useTranslation(['concertForm', 'common']);
  const defaultCurrency = useDefaultCurrency();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const venueInputRef = useRef<TextInput>(null);
  const {
    hasSaveFailed,
    duplicate,
    duplicateSheet,
    saveUnlessDuplicate,
    saveValues,
  } = useConcertSubmission(concertId, onSave);
  const form = useForm({
    defaultValues: toFormValues(initialInput, defaultCurrency),
    resolver: resolveFormValues,
    context: initialInput,
  });
  const {isSubmitting} = form.formState;

  function scrollToErrors({
    lineup,
    venue,
    date,
  }: FieldErrors<ConcertFormValues>): void {
    if (lineup || venue || date) scrollRef.current?.scrollTo({y: 0});
    else scrollRef.current?.scrollToEnd();
  }

  function focusEmptyVenue(): void {
    if (form.getValues('venue').name === '') venueInputRef.current?.focus();
  }

  return (
    <FormProvider {...form}>
      <UncertainFieldsContext value={uncertainFields}>
        <FormScreen
          title={concertId ? t('editTitle') : t('addTitle')}
          backButton="close"
          headerAction={
            concertId !== undefined &&
            !isDeleted && <DeleteConcertButton concertId={concertId} />
          }
          scrollRef={scrollRef}
          footer={
            <>
              {hasSaveFailed && (
                <Notice tone="error" message={t('common:saveFailed')} />
              )}
              {isDeleted && (
                <Notice
                  tone="warning"
                  icon="trash-can-outline"
                  message={t('deleted.message')}
                />
              )}
              <Button
                label={isDeleted ? t('deleted.save') : t('common:save')}
                isLoading={isSubmitting}
                onPress={() =>
                  form.handleSubmit(saveUnlessDuplicate, scrollToErrors)()
                }
              />
            </>
          }>
          {children}
          <LineupField
            concertId={concertId}
            onFirstArtistAdded={focusEmptyVenue}
          />
          <VenueField inputRef={venueInputRef} />
          <ScheduleField />
          <OutcomeFields />
          <OptionalSections
            concertId={concertId}
            focusedSection={focusedSection}
          />
        </FormScreen>
      </UncertainFieldsContext>
      {duplicate && (
        <DuplicateSheet
          {...duplicateSheet}
          concert={duplicate}
          onSaveAnyway={form.handleSubmit(saveValues)}
        />
      )}
      <FormDiscardGuard hasUnsavedDraft={hasUnsavedDraft} />
    </FormProvider>
  );
}
