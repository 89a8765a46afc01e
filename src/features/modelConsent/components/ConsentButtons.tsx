import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ModelDisclosure} from '@stublight/domain/assistant/assistantOptions';
import {Button} from '../../../components/primitives/Button';
import {useAppDispatch} from '../../../store/hooks';
import {settingsChanged} from '../../../store/settingsSlice';

interface ConsentButtonsProps {
  disclosure: ModelDisclosure;
  onChosen: () => void;
}

export function ConsentButtons({
  disclosure,
  onChosen,
}: ConsentButtonsProps): ReactElement {
  const {t} = useTranslation('modelConsent');
  const dispatch = useAppDispatch();

  function saveChoice(isGranted: boolean): void {
    dispatch(settingsChanged({modelConsent: {...disclosure, isGranted}}));
    onChosen();
  }

  return (
    <>
      <Button label={t('allow')} onPress={() => saveChoice(true)} />
      <Button
        variant="secondary"
        label={t('refuse')}
        onPress={() => saveChoice(false)}
      />
    </>
  );
}
