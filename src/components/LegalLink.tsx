import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {
  LEGAL_PAGE_PATHS,
  type LegalPageName,
} from '@stublight/domain/account/legalPagePaths';
import {useApiUrl} from '../http/ApiUrlContext';
import {Button} from './primitives/Button';

export function LegalLink({page}: {page: LegalPageName}): ReactElement {
  const {t} = useTranslation('auth');
  const apiUrl = useApiUrl();
  return (
    <Button
      isCompact
      role="link"
      variant="text"
      label={t(`legal.${page}`)}
      onPress={() => Linking.openURL(apiUrl + LEGAL_PAGE_PATHS[page])}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: {maxWidth: '100%', paddingHorizontal: 10},
});
