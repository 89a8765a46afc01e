import {useState, type ReactElement} from 'react';
import {PickStep} from './components/PickStep';
import {ProgressStep} from './components/ProgressStep';
import {ResultStep} from './components/ResultStep';
import {ReviewStep} from './components/ReviewStep';
import {DEFAULT_CHOICES} from './planPhotoImport';
import {usePhotoImport} from './usePhotoImport';

export function AddPhotosScreen(): ReactElement {
  const {photos, progress, result, pickPhotos, addPhotos, cancelTask} =
    usePhotoImport();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  if (progress)
    return <ProgressStep progress={progress} onCancel={cancelTask} />;
  if (result) return <ResultStep result={result} />;
  if (photos.length === 0) return <PickStep onPick={pickPhotos} />;
  return (
    <ReviewStep
      photos={photos}
      choices={choices}
      onChoose={changes => setChoices({...choices, ...changes})}
      onPickMore={pickPhotos}
      onAdd={addPhotos}
    />
  );
}
