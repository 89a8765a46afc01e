import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '../../../components/primitives/Button';

export function AppleMusicButton({
  url,
}: {
  url: string | null;
}): ReactElement | null {
  const {t} = useTranslation('player');
  if (url === null) return null;
  return (
    <Button
      role="link"
      variant="text"
      isCompact
      icon="open-in-new"
      label={t('openInAppleMusic')}
      onPress={() => Linking.openURL(url)}
    />
  );
}
