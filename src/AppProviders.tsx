import {DatabaseProvider} from '@nozbe/watermelondb/react';
import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';
import {ToastProvider} from './components/feedback/ToastProvider';
import {ThemeProvider} from './components/ThemeProvider';
import type {AppServices} from './createAppServices';
import {ErrorReporterContext} from './errors/ErrorReporterContext';
import {ApiUrlContext} from './http/ApiUrlContext';
import {i18n} from './i18n/i18n';
import {PlatformContext} from './platform/PlatformContext';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{services: AppServices}>): ReactElement {
  const {SafeAreaProvider} = services.platform;
  return (
    <PlatformContext value={services.platform}>
      <ApiUrlContext value={services.apiUrl}>
        <StoreProvider store={services.store}>
          <DatabaseProvider database={services.database}>
            <I18nextProvider i18n={i18n}>
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <ThemeProvider>
                      <ErrorReporterContext
                        value={services.reportUnexpectedError}>
                        <ToastProvider>{children}</ToastProvider>
                      </ErrorReporterContext>
                    </ThemeProvider>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </I18nextProvider>
          </DatabaseProvider>
        </StoreProvider>
      </ApiUrlContext>
    </PlatformContext>
  );
}
