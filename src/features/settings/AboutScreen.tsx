import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {version} from '../../../package.json';
import {TicketFan} from '../../components/artwork/TicketFan';
import {ScrollScreen} from '../../components/layout/Screen';
import {AppText} from '../../components/primitives/AppText';
import {Icon} from '../../components/primitives/Icon';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {Separator} from '../../components/primitives/Separator';
import type {ScreenProps} from '../../routes';

const CREDITS = [
  {
    name: 'places',
    icon: 'map-marker-outline',
    url: 'https://www.geonames.org/',
  },
  {name: 'map', icon: 'map-outline', url: 'https://www.naturalearthdata.com/'},
  {
    name: 'timezones',
    icon: 'earth',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'weather',
    icon: 'weather-partly-cloudy',
    url: 'https://open-meteo.com/',
  },
  {name: 'music', icon: 'music', url: 'https://music.apple.com/'},
  {name: 'fonts', icon: 'format-font', url: 'https://openfontlicense.org/'},
  {name: 'icons', icon: 'shape-outline', url: 'https://pictogrammers.com/'},
] as const;

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  return (
    <ScrollScreen title={t('about.title')}>
      <View>
        <TicketFan />
        <AppText variant="heading" align="center">
          {t('common:appName')}
        </AppText>
        <AppText variant="monoSmall" color="textSubtle" align="center">
          {t('about.version', {version})}
        </AppText>
      </View>
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          subtitle={t('privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <Separator label={t('about.credits')} />
      <ListCard>
        {CREDITS.map(({name, icon, url}) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            tone="neutral"
            title={t(`credits.${name}.title`)}
            subtitle={t(`credits.${name}.subtitle`)}
            trailing={<Icon name="open-in-new" color="textSubtle" />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
