import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {EmptySection} from '../../../components/layout/EmptySection';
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
    <>
      {hasNotes ? (
        <Section
          icon="note-text-outline"
          title={t('notes')}
          action={{
            label: t('common:edit'),
            accessibilityLabel: t('editNotes'),
            onPress: editNotes,
          }}>
          <Card>
            <AppText selectable>{concert.notes}</AppText>
          </Card>
        </Section>
      ) : (
        <EmptySection
          icon="note-text-outline"
          title={t('addNotes')}
          subtitle={t('noNotes')}
          onPress={editNotes}
        />
      )}
      <NotesConflicts concert={concert} />
    </>
  );
}
