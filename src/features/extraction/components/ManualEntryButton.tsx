import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/primitives/Button';
import {useAppNavigation} from '../../../components/useAppNavigation';
import type {ConcertDraft} from '../../../routes';

export function ManualEntryButton({
  draft,
}: {
  draft: ConcertDraft;
}): ReactElement {
  const {t} = useTranslation('extraction');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('addManually')}
      onPress={() => navigation.replace('AddConcert', {draft})}
    />
  );
}
