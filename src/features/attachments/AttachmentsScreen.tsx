// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function AttachmentsScreen(): ReactElement {
  return <ScreenHeader title="Attachments" />;
}
