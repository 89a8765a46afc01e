import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/primitives/Button';
import {useErrorReporter} from '../../../errors/ErrorReporterContext';
import type {PickedFile} from '../../../platform/PickedFile';
import {usePlatform} from '../../../platform/PlatformContext';
import type {TicketFile} from '../../../routes';

export type PickerError = 'denied' | 'unavailable' | 'pickerFailed';

const MAX_IMAGE_COUNT = 100;

interface ImageSourceButtonsProps {
  error: PickerError | undefined;
  onPick: (files: TicketFile[]) => void;
  onError: (error: PickerError) => void;
}

export function ImageSourceButtons({
  error,
  onPick,
  onError,
}: ImageSourceButtonsProps): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'scan'});
  const {imagePicker} = usePlatform();
  const reportUnexpectedError = useErrorReporter();
  const hasCamera = error !== 'denied' && error !== 'unavailable';
  const reportImages = (files: PickedFile[]): void =>
    onPick(files.map(file => ({...file, format: 'image'})));

  function reportFailure(pickerError: unknown): void {
    reportUnexpectedError(pickerError);
    onError('pickerFailed');
  }

  async function takePhoto(): Promise<void> {
    const result = await imagePicker.takePhoto();
    if (result.status === 'captured') reportImages([result.file]);
    else if (result.status !== 'cancelled') onError(result.status);
  }

  return (
    <>
      <Button
        variant={hasCamera ? 'primary' : 'secondary'}
        icon="camera-outline"
        label={t('takePhoto')}
        onPress={() => takePhoto().catch(reportFailure)}
      />
      <Button
        variant={hasCamera ? 'secondary' : 'primary'}
        icon="image-multiple-outline"
        label={t('pickImage')}
        onPress={() =>
          imagePicker
            .pickImages(MAX_IMAGE_COUNT)
            .then(reportImages, reportFailure)
        }
      />
    </>
  );
}
