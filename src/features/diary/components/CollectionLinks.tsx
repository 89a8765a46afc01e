import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/primitives/Chip';
import {ChipRow} from '../../../components/primitives/ChipRow';
import {useAppNavigation} from '../../../components/useAppNavigation';

const KINDS = ['festivals', 'companions', 'tours', 'songs'] as const;

/** Leads to the full lists with counts. */
export function CollectionLinks(): ReactElement {
  const {t} = useTranslation('diary');
  const navigation = useAppNavigation();
  return (
    <ChipRow>
      {KINDS.map(kind => (
        <Chip
          key={kind}
          label={t(`collections.${kind}`)}
          onPress={() => navigation.push('Ranking', {kind, year: null})}
        />
      ))}
    </ChipRow>
  );
}
