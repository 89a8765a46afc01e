import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';

/** Subscribes to `isDirty`, so that the first keystroke in a field does not re-render the whole form. */
export function FormDiscardGuard({
  hasUnsavedDraft,
}: {
  hasUnsavedDraft: boolean;
}): ReactElement {
  const {isDirty} = useFormState();
  return <DiscardGuard hasUnsavedChanges={isDirty || hasUnsavedDraft} />;
}
