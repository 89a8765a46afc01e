import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {MAX_ATTACHMENT_BYTES} from '@stublight/domain/limits';
import {Notice} from '../../components/feedback/Notice';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {ScrollScreen} from '../../components/layout/Screen';
import {StepTitle} from '../../components/layout/StepTitle';
import {Button} from '../../components/primitives/Button';
import type {PickedFile} from '../../platform/PickedFile';
import {usePlatform} from '../../platform/PlatformContext';
import type {ConcertDraft} from '../../routes';
import {useAppDispatch} from '../../store/hooks';
import {AvailabilityNotice} from './components/AvailabilityNotice';
import {ManualEntryButton} from './components/ManualEntryButton';
import {ScanFrame} from './components/ScanFrame';
import {scanImage} from './scanImage';
import {useExtraction} from './useExtraction';

type PickerError = 'denied' | 'unavailable' | 'pickerFailed' | 'tooLarge';

export function ScanScreen(): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'scan'});
  const dispatch = useAppDispatch();
  const {imagePicker} = usePlatform();
  const {remainingCount, isAvailable, isExtracting, openDraft} =
    useExtraction();
  const [image, setImage] = useState<PickedFile>();
  const [pickerError, setPickerError] = useState<PickerError>();
  const hasCamera = pickerError !== 'denied' && pickerError !== 'unavailable';
  useAnnouncement(
    isExtracting ? t('readingHeading') : pickerError && t(pickerError),
  );

  async function readImage(ticketImage: PickedFile): Promise<void> {
    if (ticketImage.byteCount > MAX_ATTACHMENT_BYTES)
      return setPickerError('tooLarge');
    setPickerError(undefined);
    setImage(ticketImage);
    await openDraft({
      source: 'scan',
      ticketImage,
      fallbackValues: {},
      extract: today => dispatch(scanImage(ticketImage.uri, today)),
    });
  }

  async function takePhoto(): Promise<void> {
    const result = await imagePicker.takePhoto();
    if (result.status === 'captured') await readImage(result.file);
    else if (result.status !== 'cancelled') setPickerError(result.status);
  }

  async function pickImage(): Promise<void> {
    const [file] = await imagePicker.pickImages(1);
    if (file) await readImage(file);
  }

  const manualDraft: ConcertDraft = image
    ? {values: {}, source: 'failedExtraction', ticketImage: image}
    : {values: {}};
  const reportPickerFailure = (): void => setPickerError('pickerFailed');
  const pickerButtons = (
    <>
      <Button
        variant={hasCamera ? 'primary' : 'secondary'}
        icon="camera-outline"
        label={t('takePhoto')}
        disabled={isExtracting}
        onPress={() => takePhoto().catch(reportPickerFailure)}
      />
      <Button
        variant={hasCamera ? 'secondary' : 'primary'}
        icon="image-outline"
        label={t('pickImage')}
        disabled={isExtracting}
        onPress={() => pickImage().catch(reportPickerFailure)}
      />
    </>
  );

  return (
    <ScrollScreen
      title={t('title')}
      backButton="close"
      footer={
        isAvailable ? pickerButtons : <ManualEntryButton draft={manualDraft} />
      }>
      <StepTitle
        title={t(isExtracting ? 'readingHeading' : 'heading')}
        description={t(isExtracting ? 'readingDescription' : 'description')}
      />
      <AvailabilityNotice remainingCount={remainingCount} />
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
      <ScanFrame imageUri={isExtracting ? image?.uri : undefined} />
    </ScrollScreen>
  );
}
