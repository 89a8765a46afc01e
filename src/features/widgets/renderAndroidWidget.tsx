import type {AndroidWidgetRenderer} from '../../platform/SystemPresentation';
import {buildWidgetContent} from './buildWidgetContent';
import {NextConcertWidget} from './components/NextConcertWidget';

export const renderAndroidWidget: AndroidWidgetRenderer = (
  snapshot,
  height,
) => {
  const props = {content: buildWidgetContent(snapshot, Date.now()), height};
  return {
    light: <NextConcertWidget {...props} colorScheme="light" />,
    dark: <NextConcertWidget {...props} colorScheme="dark" />,
  };
};
