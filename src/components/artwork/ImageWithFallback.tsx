import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

/** Fills its parent with the image at `uri`. Its children are mounted only until that has loaded. */
export function ImageWithFallback({
  uri,
  children,
}: PropsWithChildren<{uri: string | null | undefined}>): ReactElement {
  const [loadedUri, setLoadedUri] = useState<string>();
  if (loadedUri !== undefined && loadedUri !== uri) setLoadedUri(undefined);
  return (
    <>
      {loadedUri === undefined && children}
      {uri ? (
        <Image
          key={uri}
          testID="image"
          source={{uri}}
          // Android's fade would start after the children have gone.
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </>
  );
}
