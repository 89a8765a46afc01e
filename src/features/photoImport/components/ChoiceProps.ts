import type {PhotoChoices} from '../planPhotoImport';

export interface ChoiceProps {
  choices: PhotoChoices;
  onChoose: (changes: Partial<PhotoChoices>) => void;
}
