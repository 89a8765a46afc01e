import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/primitives/IconButton';

interface SongCheckboxProps {
  title: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function SongCheckbox({
  title,
  isChecked,
  onToggle,
}: SongCheckboxProps): ReactElement {
  const {t} = useTranslation('playlists');
  return (
    <IconButton
      role="checkbox"
      aria-checked={isChecked}
      variant="plain"
      icon={isChecked ? 'check-circle' : 'circle-outline'}
      color={isChecked ? 'accentText' : 'textSubtle'}
      label={t('include', {title})}
      onPress={onToggle}
      style={styles.checkbox}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the screen gutter.
  checkbox: {marginRight: -10},
});
