import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

interface ImageWithFallbackProps {
  uri: string | null | undefined;
  /** Lies under the loaded image. */
  backgroundColor?: string;
}

/** Fills its parent with the image at `uri`. Its children are mounted only until that has loaded. */
export function ImageWithFallback({
  uri,
  backgroundColor,
  children,
}: PropsWithChildren<ImageWithFallbackProps>): ReactElement {
  const [loadedUri, setLoadedUri] = useState<string>();
  if (loadedUri !== undefined && loadedUri !== uri) setLoadedUri(undefined);
  return (
    <>
      {loadedUri === undefined && children}
      {uri ? (
        <Image
          key={uri}
          source={{uri}}
          // Android's fade would start after the children have gone.
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onLoad={() => setLoadedUri(uri)}
          style={[
            StyleSheet.absoluteFill,
            loadedUri === uri && {backgroundColor},
          ]}
        />
      ) : null}
    </>
  );
}
