// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function AttachmentViewerScreen(): ReactElement {
  return <ScreenHeader title="AttachmentViewer" />;
}
