import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {MapViewProps} from '../../../src/platform/MapView';
import type {BrowserMap} from './createBrowserMap';

/** Loads maplibre-gl and creates the map only once it is on screen, since software WebGL is slow. */
export function BrowserMapView({ref, ...props}: MapViewProps): ReactElement {
  const {buildStyle, pinOverlay} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<BrowserMap>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const observer = new IntersectionObserver(async entries => {
      if (!entries.some(entry => entry.isIntersecting)) return;
      observer.disconnect();
      try {
        const {createBrowserMap} = await import('./createBrowserMap');
        if (container.isConnected)
          setMap(createBrowserMap(container, () => getProps()));
      } catch {
        getProps().onLoadError();
      }
    });
    observer.observe(container);
    return () => observer.disconnect();
  }, []);

  useEffect(() => () => map?.remove(), [map]);
  useEffect(
    () => map?.setStyle({buildStyle, pinOverlay}),
    [map, buildStyle, pinOverlay],
  );
  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) => map?.moveCamera(camera, durationMs),
  }));

  return <div ref={containerRef} style={{position: 'absolute', inset: 0}} />;
}
