import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../PdfView';

const FIT_WIDTH_POLICY = 0;

export function NativePdfView({
  uri,
  label,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View aria-label={label} style={styles.fill}>
      <Pdf
        source={{uri}}
        fitPolicy={FIT_WIDTH_POLICY}
        trustAllCerts={false}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: 'transparent'},
});
