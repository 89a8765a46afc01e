import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/primitives/AppText';
import {Sheet, type SheetState} from '../../components/sheets/Sheet';
import {useAppSelector} from '../../store/hooks';
import {ConsentButtons} from './components/ConsentButtons';
import {DisclosureDetails} from './components/DisclosureDetails';
import {selectModelDisclosure} from './modelConsent';

export function ModelConsentSheet(sheet: SheetState): ReactElement | null {
  const {t} = useTranslation('modelConsent');
  const disclosure = useAppSelector(selectModelDisclosure);
  if (disclosure === undefined) return null;
  const provider = disclosure.providerName;
  return (
    <Sheet
      {...sheet}
      title={t('question', {provider})}
      footer={
        <ConsentButtons disclosure={disclosure} onChosen={sheet.onClose} />
      }>
      <AppText color="textSubtle">{t('description', {provider})}</AppText>
      <DisclosureDetails tasks={disclosure.tasks} />
    </Sheet>
  );
}
