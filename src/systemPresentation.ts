import {renderAndroidWidget} from './features/widgets/renderAndroidWidget';
import {i18n} from './i18n/i18n';
import type {SystemPresentation} from './platform/SystemPresentation';
import {PALETTES} from './theme/colors';

export const systemPresentation: SystemPresentation = {
  notificationStyle: {
    accentColor: PALETTES.dark.standard.accentFill,
    getChannelName: kind => i18n.t(`channels.${kind}`, {ns: 'reminders'}),
  },
  renderAndroidWidget,
};
