// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function SetlistEditorScreen(): ReactElement {
  return <ScreenHeader title="SetlistEditor" />;
}
