import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {combineNotes} from '@stublight/domain/concerts/combineNotes';
import {MAX_NOTES_LENGTH} from '@stublight/domain/limits';
import {findNotesConflicts} from '@stublight/domain/records/notesVersions';
import type {Concert} from '@stublight/domain/records/recordTypes';
import {Notice} from '../../components/feedback/Notice';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {AppText} from '../../components/primitives/AppText';
import {Button} from '../../components/primitives/Button';
import {Card} from '../../components/primitives/Card';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {
  reopenNotesConflict,
  resolveNotesConflict,
} from '../../database/mutations/notesConflictMutations';

function NotesConflictCard({
  concert,
  text,
}: {
  concert: Concert;
  text: string;
}): ReactElement {
  const {t} = useTranslation(['concertForm', 'common']);
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const combinedNotes = combineNotes(concert.notes, text);
  const canKeepBoth = combinedNotes.length <= MAX_NOTES_LENGTH;

  function undoResolution(): void {
    runMutation((database, nowMs) =>
      reopenNotesConflict(database, concert, text, nowMs),
    );
  }

  function saveNotes(notes: string, message: string): void {
    runMutation(async (database, nowMs) => {
      await resolveNotesConflict(database, concert, text, notes, nowMs);
      showToast({
        message,
        action: {label: t('common:undo'), onPress: undoResolution},
      });
    });
  }

  return (
    <Card style={styles.card}>
      <Notice
        tone="warning"
        icon="call-split"
        message={t(canKeepBoth ? 'conflict.message' : 'conflict.tooLong')}
      />
      <AppText selectable>{text}</AppText>
      <View style={styles.buttons}>
        {canKeepBoth && (
          <Button
            isCompact
            label={t('conflict.keepBoth')}
            onPress={() => saveNotes(combinedNotes, t('conflict.keptBoth'))}
            style={styles.fullWidth}
          />
        )}
        <Button
          isCompact
          variant="tinted"
          label={t('conflict.use')}
          onPress={() => saveNotes(text, t('conflict.used'))}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('conflict.discard')}
          onPress={() => saveNotes(concert.notes, t('conflict.discarded'))}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

/** One card for each text that lost to a concurrent edit of the notes. */
export function NotesConflicts({concert}: {concert: Concert}): ReactElement {
  return (
    <>
      {findNotesConflicts(concert).map(text => (
        <NotesConflictCard key={text} concert={concert} text={text} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  fullWidth: {width: '100%'},
  button: {flexGrow: 1},
});
