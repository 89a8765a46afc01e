import {useDatabase} from '@nozbe/watermelondb/react';
import {StackActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseSetlistText} from '@stublight/domain/setlists/parseSetlistText';
import {Notice} from '../../components/feedback/Notice';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {createConcert} from '../../database/mutations/createConcert';
import {planSetlistCreation} from '../../database/mutations/setlistChanges';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ScreenProps} from '../../routes';
import {useAppDispatch} from '../../store/hooks';
import {attachTickets} from '../attachments/attachTickets';
import {ConcertForm} from './components/ConcertForm';
import {toSubmittedInput, type ConcertFormValues} from './concertFormValues';

export function AddConcertScreen({
  route,
  navigation,
}: ScreenProps<'AddConcert'>): ReactElement {
  const {
    values: initialInput = {},
    source,
    uncertainFields,
    ticketFiles = [],
    returnRoute,
  } = route.params?.draft ?? {};
  const {t} = useTranslation('concertForm');
  const database = useDatabase();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  async function saveConcert(
    values: ConcertFormValues,
    nowMs: number,
  ): Promise<string> {
    const concertId = await createConcert(
      database,
      toSubmittedInput(values),
      nowMs,
      plan =>
        planSetlistCreation(
          plan.concertId,
          plan.artistIds[0],
          parseSetlistText(values.setlistText),
        ),
    );
    await dispatch(attachTickets(concertId, ticketFiles)).catch(error =>
      showToast({message: getErrorMessage(error, 'attachments')}),
    );
    if (returnRoute)
      navigation.dispatch(StackActions.popTo(returnRoute, {}, {merge: true}));
    else if (source === 'photos') navigation.popTo('AddPhotos');
    else navigation.replace('ConcertDetail', {concertId});
    return concertId;
  }

  return (
    <ConcertForm
      initialInput={initialInput}
      uncertainFields={uncertainFields}
      hasUnsavedDraft={source !== undefined}
      onSave={saveConcert}>
      {source === 'failedExtraction' && (
        <Notice tone="warning" message={t('source.failedExtraction')} />
      )}
      {(source === 'description' || source === 'scan') && (
        <Notice icon="creation" message={t(`source.${source}`)} />
      )}
      {ticketFiles.length > 0 && (
        <Notice
          tone="neutral"
          icon="paperclip"
          message={t('ticketsKept', {count: ticketFiles.length})}
        />
      )}
    </ConcertForm>
  );
}
