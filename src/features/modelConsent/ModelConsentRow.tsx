import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ModelDisclosure} from '@stublight/domain/assistant/assistantOptions';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {useSheet} from '../../components/sheets/useSheet';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {settingsChanged} from '../../store/settingsSlice';
import {selectHasModelConsent} from './modelConsent';
import {ModelConsentSheet} from './ModelConsentSheet';

/** Switching on shows the disclosure first. */
export function ModelConsentRow({
  disclosure,
}: {
  disclosure: ModelDisclosure;
}): ReactElement {
  const {t} = useTranslation('modelConsent');
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector(selectHasModelConsent);
  const [sheet, openSheet] = useSheet();

  function withdrawConsent(): void {
    dispatch(
      settingsChanged({modelConsent: {...disclosure, isGranted: false}}),
    );
  }

  return (
    <>
      <SwitchRow
        icon="creation"
        title={t('title')}
        subtitle={t(hasConsent ? 'granted' : 'refused', {
          provider: disclosure.providerName,
        })}
        value={hasConsent}
        onValueChange={hasConsent ? withdrawConsent : openSheet}
      />
      <ModelConsentSheet {...sheet} />
    </>
  );
}
