import type {WidgetRepresentation} from 'react-native-android-widget';
import type {DiarySnapshot} from '@stublight/domain/widgets/diarySnapshot';
import type {NotificationContent} from './Notifier';

export interface NotificationStyle {
  accentColor: string;
  getChannelName(kind: NotificationContent['kind']): string;
}

export type AndroidWidgetRenderer = (
  snapshot: DiarySnapshot,
  height: number,
) => WidgetRepresentation;

/** The app's text, colours and layouts for what the system draws outside the app. */
export interface SystemPresentation {
  notificationStyle: NotificationStyle;
  renderAndroidWidget: AndroidWidgetRenderer;
}
