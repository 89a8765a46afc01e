import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {Section} from '../../../components/layout/Section';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {NotesConflicts} from '../../concertForm/NotesConflicts';

export function NotesSection({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation(['concertDetail', 'common']);
  const navigation = useAppNavigation();
  const hasNotes = concert.notes.trim() !== '';
  const editNotes = (): void =>
    navigation.navigate('EditConcert', {
      concertId: concert.id,
      section: 'notes',
    });
  return (
    <Section
      icon="note-text-outline"
      title={t('notes')}
      action={{
        label: hasNotes ? t('common:edit') : t('common:add'),
        accessibilityLabel: hasNotes ? t('editNotes') : t('addNotes'),
        onPress: editNotes,
      }}>
      {hasNotes ? (
        <Card>
          <AppText selectable>{concert.notes}</AppText>
        </Card>
      ) : (
        <Card onPress={editNotes}>
          <AppText color="textSubtle">{t('noNotes')}</AppText>
        </Card>
      )}
      <NotesConflicts concert={concert} />
    </Section>
  );
}
