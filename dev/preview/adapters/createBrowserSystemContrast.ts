import type {SystemContrast} from '../../../src/platform/SystemContrast';

export function createBrowserSystemContrast(): SystemContrast {
  const mediaQuery = matchMedia('(prefers-contrast: more)');
  return {
    subscribe(listener): () => void {
      const notifyListener = (): void => listener(mediaQuery.matches);
      notifyListener();
      mediaQuery.addEventListener('change', notifyListener);
      return () => mediaQuery.removeEventListener('change', notifyListener);
    },
  };
}
