import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {MAX_ATTACHMENTS_PER_CONCERT} from '@stublight/domain/limits';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {Button} from '../../../components/primitives/Button';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {SheetState} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useErrorReporter} from '../../../errors/ErrorReporterContext';
import type {PickedFile} from '../../../platform/PickedFile';
import {usePlatform} from '../../../platform/PlatformContext';
import type {AddFiles} from '../useAddAttachments';

const SOURCES = [
  {
    name: 'gallery',
    icon: 'image-multiple-outline',
    picker: 'originals',
    kind: 'photo',
  },
  {name: 'camera', icon: 'camera-outline', picker: 'camera', kind: 'photo'},
  {
    name: 'ticketImage',
    icon: 'ticket-confirmation-outline',
    picker: 'images',
    kind: 'ticket',
  },
  {name: 'ticketPdf', icon: 'file-pdf-box', picker: 'pdf', kind: 'ticket'},
  {
    name: 'document',
    icon: 'file-document-outline',
    picker: 'pdf',
    kind: 'document',
  },
] as const;

type Source = (typeof SOURCES)[number];

export function AddAttachmentSheet({
  onPick,
  ...sheetState
}: SheetState & {onPick: AddFiles}): ReactElement {
  const {t} = useTranslation('attachments');
  const reportUnexpectedError = useErrorReporter();
  const {imagePicker, documentPicker} = usePlatform();
  const showToast = useShowToast();
  const [cameraSheet, openCameraSheet] = useSheet();
  const [cameraStatus, setCameraStatus] = useState<'denied' | 'unavailable'>(
    'denied',
  );

  async function takePhoto(): Promise<PickedFile[]> {
    const result = await imagePicker.takePhoto();
    if (result.status === 'captured') return [result.file];
    if (result.status !== 'cancelled') {
      setCameraStatus(result.status);
      openCameraSheet();
    }
    return [];
  }

  async function pickFiles(picker: Source['picker']): Promise<PickedFile[]> {
    if (picker === 'camera') return takePhoto();
    if (picker === 'originals')
      return imagePicker.pickOriginalImages(MAX_ATTACHMENTS_PER_CONCERT);
    if (picker === 'pdf')
      return compact([await documentPicker.pickDocument('pdf')]);
    return imagePicker.pickImages(MAX_ATTACHMENTS_PER_CONCERT);
  }

  async function addFromSource({
    picker,
    kind,
  }: Pick<Source, 'picker' | 'kind'>): Promise<void> {
    try {
      await onPick(await pickFiles(picker), kind);
    } catch (error) {
      reportUnexpectedError(error);
      showToast({message: t('pickFailed')});
    }
  }

  return (
    <>
      <ActionSheet
        {...sheetState}
        title={t('sources.title')}
        actions={SOURCES.map(source => ({
          icon: source.icon,
          title: t(`sources.${source.name}`),
          onPress: () => addFromSource(source),
        }))}
      />
      <ConfirmSheet
        {...cameraSheet}
        title={t(`camera.${cameraStatus}.title`)}
        message={t(`camera.${cameraStatus}.message`)}
        confirmLabel={t('camera.useGallery')}
        onConfirm={() => addFromSource({picker: 'originals', kind: 'photo'})}>
        {cameraStatus === 'denied' && (
          <Button
            isCompact
            variant="text"
            label={t('camera.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
