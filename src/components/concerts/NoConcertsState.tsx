import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../feedback/EmptyState';
import {useAppNavigation} from '../useAppNavigation';

/** The empty state of a screen that needs concerts. It offers to add one. */
export function NoConcertsState(
  props: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>,
): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('addConcert'),
        icon: 'plus',
        onPress: () => navigation.navigate('AddConcert'),
      }}
    />
  );
}
