import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Notice} from '../../components/feedback/Notice';
import {Button} from '../../components/primitives/Button';
import {Sheet, type SheetState} from '../../components/sheets/Sheet';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {usePlatform} from '../../platform/PlatformContext';
import {RADII, SCREEN_GUTTER} from '../../theme/metrics';

const IMAGE_WIDTH = 390;
const MAX_PREVIEW_HEIGHT_FRACTION = 0.42;

interface ShareImageSheetProps extends SheetState {
  title: string;
  fileName: string;
  /** Laid out at one width on every phone. */
  image: ReactNode;
}

/** Previews the image that goes to the share sheet, above any children. */
export function ShareImageSheet({
  fileName,
  image,
  children,
  ...sheetProps
}: PropsWithChildren<ShareImageSheetProps>): ReactElement {
  const {t} = useTranslation('sharing', {keyPrefix: 'image'});
  const reportUnexpectedError = useErrorReporter();
  const {viewCapture, shareSheet} = usePlatform();
  const window = useWindowDimensions();
  const imageRef = useRef<View>(null);
  const [imageHeight, setImageHeight] = useState(IMAGE_WIDTH);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const scale = Math.min(
    1,
    (window.width - 2 * SCREEN_GUTTER) / IMAGE_WIDTH,
    (window.height * MAX_PREVIEW_HEIGHT_FRACTION) / imageHeight,
  );

  async function shareImage(): Promise<void> {
    if (imageRef.current === null) return;
    setStatus('sharing');
    try {
      const uri = await viewCapture.captureView(imageRef.current);
      await shareSheet.shareContent({file: {uri, mime: 'image/png', fileName}});
      setStatus('idle');
    } catch (error) {
      reportUnexpectedError(error);
      setStatus('failed');
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {status === 'failed' && <Notice tone="error" message={t('failed')} />}
          <Button
            icon="export-variant"
            label={t('share')}
            isLoading={status === 'sharing'}
            onPress={shareImage}
          />
        </>
      }>
      <View
        accessible
        role="img"
        aria-label={t('preview')}
        style={[
          styles.preview,
          {width: IMAGE_WIDTH * scale, height: imageHeight * scale},
        ]}>
        <View
          onLayout={event => setImageHeight(event.nativeEvent.layout.height)}
          style={[styles.scaler, {transform: [{scale}]}]}>
          <View ref={imageRef} collapsable={false}>
            {image}
          </View>
        </View>
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.card},
  scaler: {
    position: 'absolute',
    width: IMAGE_WIDTH,
    transformOrigin: 'left top',
  },
});
