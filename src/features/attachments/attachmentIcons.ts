import type {Attachment} from '@stublight/domain/records/recordTypes';
import type {IconName} from '../../components/primitives/Icon';

export const KIND_ICONS: Record<Attachment['kind'], IconName> = {
  ticket: 'ticket-confirmation-outline',
  photo: 'image-outline',
  document: 'file-document-outline',
};

export const UPLOAD_STATE_ICONS: Record<Attachment['uploadState'], IconName> = {
  pending: 'cloud-upload-outline',
  uploaded: 'cloud-check-outline',
  failed: 'cloud-alert-outline',
};
