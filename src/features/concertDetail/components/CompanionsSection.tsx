import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../../components/layout/Section';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {useAppNavigation} from '../../../components/useAppNavigation';

export function CompanionsSection({
  companions,
}: {
  companions: string[];
}): ReactElement | null {
  const {t} = useTranslation('concertDetail');
  const navigation = useAppNavigation();
  if (companions.length === 0) return null;
  return (
    <Section icon="account-multiple-outline" title={t('companions')}>
      <ChipGroup>
        {companions.map(name => (
          <Chip
            key={name}
            label={name}
            onPress={() =>
              navigation.push('Search', {
                filter: {companion: name},
                filterLabel: t('withCompanion', {name}),
              })
            }
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
