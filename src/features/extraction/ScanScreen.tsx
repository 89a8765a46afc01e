import {StackActions} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {ConcertRow} from '../../components/concerts/ConcertRow';
import {Notice} from '../../components/feedback/Notice';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {ScrollScreen} from '../../components/layout/Screen';
import {StepTitle} from '../../components/layout/StepTitle';
import {getErrorCode} from '../../errors/getErrorCode';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ScreenProps, TicketFile} from '../../routes';
import {ModelConsentGate} from '../modelConsent/ModelConsentGate';
import {AvailabilityNotice} from './components/AvailabilityNotice';
import {
  ImageSourceButtons,
  type PickerError,
} from './components/ImageSourceButtons';
import {ManualEntryButton} from './components/ManualEntryButton';
import {ScanFrame} from './components/ScanFrame';
import {TicketActions} from './components/TicketActions';
import {useTicketQueue, type Ticket} from './useTicketQueue';

/** The file itself is at fault, so the screen stays to say why. */
const FILE_ERROR_CODES = [
  'encrypted_file',
  'damaged_file',
  'too_many_pages',
  'undecodable_image',
  'body_too_large',
  'file_too_large',
];

type Step =
  | 'pick'
  | 'reading'
  | 'blocked'
  | 'matched'
  | 'suggested'
  | 'refused'
  | 'draft';

function getStep(ticket: Ticket | undefined): Step {
  if (ticket === undefined) return 'pick';
  if (ticket.status === 'queued') return 'reading';
  if (ticket.status === 'blocked') return 'blocked';
  if (ticket.match) return ticket.match.isConfident ? 'matched' : 'suggested';
  return FILE_ERROR_CODES.includes(getErrorCode(ticket.error))
    ? 'refused'
    : 'draft';
}

/** Reads one image or booking file. */
function SingleScan({route, navigation}: ScreenProps<'Scan'>): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'scan'});
  const showToast = useShowToast();
  const [file, setFile] = useState(route.params?.file);
  const [pickerError, setPickerError] = useState<PickerError>();

  function openDraft(settledTicket: Ticket): void {
    if (getStep(settledTicket) !== 'draft') return;
    const {draft, error} = settledTicket;
    if (error) showToast({message: getErrorMessage(error, 'extraction')});
    // Another file can have opened above this screen in the meantime.
    navigation.dispatch({
      ...StackActions.replace('AddConcert', {draft}),
      source: route.key,
      target: navigation.getState().key,
    });
  }

  function readFiles(files: TicketFile[]): void {
    setPickerError(undefined);
    if (files.length > 1) navigation.replace('ScanBatch', {files});
    else setFile(files[0]);
  }

  const {
    tickets: [ticket],
    remainingCount,
    isAvailable,
  } = useTicketQueue(compact([file]), openDraft);
  const step = getStep(ticket);
  const isReading = step === 'reading' || step === 'draft';
  const textKey = `steps.${isReading ? 'reading' : step}` as const;
  useAnnouncement(
    pickerError ? t(pickerError) : ticket && t(`${textKey}.title`),
  );

  function renderFooter(): ReactElement | undefined {
    if (ticket)
      return isReading ? undefined : <TicketActions ticket={ticket} />;
    if (!isAvailable) return <ManualEntryButton draft={{values: {}}} />;
    return (
      <ImageSourceButtons
        error={pickerError}
        onPick={readFiles}
        onError={setPickerError}
      />
    );
  }

  return (
    <ScrollScreen title={t('title')} backButton="close" footer={renderFooter()}>
      <StepTitle
        title={t(`${textKey}.title`)}
        description={t(`${textKey}.description`)}
      />
      {ticket?.status !== 'read' && step !== 'refused' && (
        <AvailabilityNotice remainingCount={remainingCount} />
      )}
      {step === 'refused' && (
        <Notice
          tone="warning"
          message={getErrorMessage(ticket?.error, 'extraction')}
        />
      )}
      {pickerError && (
        <Notice
          tone="warning"
          message={t(pickerError)}
          action={
            pickerError === 'denied'
              ? {
                  label: t('openSettings'),
                  onPress: () => Linking.openSettings(),
                }
              : undefined
          }
        />
      )}
      {ticket?.match && <ConcertRow concert={ticket.match.concert} />}
      <ScanFrame file={file} isReading={isReading} />
    </ScrollScreen>
  );
}

export function ScanScreen(props: ScreenProps<'Scan'>): ReactElement {
  return (
    <ModelConsentGate task="scans">
      <SingleScan {...props} />
    </ModelConsentGate>
  );
}
