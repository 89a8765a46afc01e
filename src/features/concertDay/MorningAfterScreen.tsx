import {memo, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {MAX_NOTES_LENGTH} from '@stublight/domain/limits';
import type {Concert} from '@stublight/domain/records/recordTypes';
import {ConcertLoader} from '../../components/concerts/ConcertLoader';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/layout/Section';
import {Button} from '../../components/primitives/Button';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {editConcertFields} from '../../database/mutations/updateConcert';
import {usePlatform} from '../../platform/PlatformContext';
import type {ScreenProps} from '../../routes';
import {AttachmentsSection} from '../attachments/AttachmentsSection';
import {SetlistSection} from '../setlists/SetlistSection';
import {RatingTicket} from './components/RatingTicket';

type ConcertEdit = Partial<Pick<Concert, 'rating' | 'notes' | 'status'>>;

/** Memoized, so that a keystroke in the note re-renders no photo or song. */
const PhotosAndSetlist = memo(function PhotosAndSetlist({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  return (
    <>
      <AttachmentsSection concert={concert} />
      <SetlistSection concert={concert} />
    </>
  );
});

function MorningAfterForm({concert}: {concert: ResolvedConcert}): ReactElement {
  const {t} = useTranslation(['concertDay', 'common']);
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const {haptics} = usePlatform();
  // Only touched fields are written, so an edit from another device stays.
  const [draft, setDraft] = useState<ConcertEdit>({});
  const [isSaved, setIsSaved] = useState(false);
  const {rating, notes} = {...concert, ...draft};

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function writeEdit(edit: ConcertEdit): Promise<boolean> {
    return runMutation((database, nowMs) =>
      editConcertFields(database, concert.id, edit, nowMs),
    );
  }

  async function saveDraft(): Promise<void> {
    if (!(await writeEdit(draft))) return;
    haptics.playSuccess();
    setIsSaved(true);
    showToast({message: t('morningAfter.saved')});
  }

  async function markAsMissed(): Promise<void> {
    if (!(await writeEdit({notes: draft.notes, status: 'missed', rating: 0})))
      return;
    setIsSaved(true);
    showToast({
      message: t('morningAfter.markedMissed'),
      action: {
        label: t('common:undo'),
        onPress: () => writeEdit({status: 'attended', rating: concert.rating}),
      },
    });
  }

  return (
    <FormScreen
      title={t('morningAfter.title')}
      backButton="close"
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('morningAfter.didNotGo')}
            onPress={markAsMissed}
            style={styles.secondaryButton}
          />
          <Button
            label={t('morningAfter.save')}
            onPress={saveDraft}
            style={styles.primaryButton}
          />
        </View>
      }>
      <RatingTicket
        concert={concert}
        rating={rating}
        onChangeRating={value => setDraft({...draft, rating: value})}
      />
      <View style={styles.sections}>
        <PhotosAndSetlist concert={concert} />
        <Section icon="text" title={t('morningAfter.note')}>
          <TextField
            multiline
            isLabelHidden
            label={t('morningAfter.note')}
            placeholder={t('morningAfter.notePlaceholder')}
            maxLength={MAX_NOTES_LENGTH}
            value={notes}
            onChangeText={text => setDraft({...draft, notes: text})}
          />
        </Section>
      </View>
      <DiscardGuard
        hasUnsavedChanges={
          !isSaved && (rating !== concert.rating || notes !== concert.notes)
        }
      />
    </FormScreen>
  );
}

export function MorningAfterScreen({
  route,
}: ScreenProps<'MorningAfter'>): ReactElement {
  return (
    <ConcertLoader concertId={route.params.concertId}>
      {concert => <MorningAfterForm key={concert.id} concert={concert} />}
    </ConcertLoader>
  );
}

const styles = StyleSheet.create({
  sections: {gap: 12},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  secondaryButton: {flexGrow: 1},
  primaryButton: {flexGrow: 4},
});
