import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ThumbnailContext} from '../components/concerts/ConcertImage';
import {FooterAccessoryContext} from '../components/layout/ScreenFooter';
import {SignInScreen} from '../features/account/SignInScreen';
import {VerifyCodeScreen} from '../features/account/VerifyCodeScreen';
import {AttachmentImage} from '../features/attachments/AttachmentImage';
import {MiniPlayer} from '../features/music/MiniPlayer';
import {MusicOnboardingScreen} from '../features/music/MusicOnboardingScreen';
import {SharedTicketScreen} from '../features/sharing/SharedTicketScreen';
import {useApiUrl} from '../http/ApiUrlContext';
import {usePlatform} from '../platform/PlatformContext';
import {useAppSelector, useIsSessionExpired} from '../store/hooks';
import {useTheme} from '../theme/ThemeContext';
import {BackgroundTasks} from './BackgroundTasks';
import {createLinkingOptions} from './linking';
import {renderDiaryScreens} from './renderDiaryScreens';
import {RootStack} from './RootStack';

const MINI_PLAYER = <MiniPlayer />;
const THUMBNAILS = {Thumbnail: AttachmentImage};

export function RootNavigator(): ReactElement {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const {hideLaunchScreen} = usePlatform();
  const apiUrl = useApiUrl();
  const isSignedIn = useAppSelector(state => state.session.token !== null);
  const isOnboarding = useAppSelector(state => state.session.isOnboarding);
  const isSessionExpired = useIsSessionExpired();
  const linking = useMemo(
    () => createLinkingOptions(apiUrl, isSignedIn),
    [apiUrl, isSignedIn],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.sheet,
        border: colors.outline,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={hideLaunchScreen}>
      <ThumbnailContext value={THUMBNAILS}>
        <FooterAccessoryContext value={MINI_PLAYER}>
          <RootStack.Navigator
            screenOptions={{headerShown: false, title: t('appName')}}>
            {isSignedIn && isOnboarding && (
              <RootStack.Screen
                name="MusicOnboarding"
                getComponent={() => MusicOnboardingScreen}
              />
            )}
            {isSignedIn && !isOnboarding && renderDiaryScreens()}
            {(!isSignedIn || isSessionExpired) && (
              <>
                <RootStack.Screen
                  name="SignIn"
                  getComponent={() => SignInScreen}
                />
                <RootStack.Screen
                  name="VerifyCode"
                  getComponent={() => VerifyCodeScreen}
                />
              </>
            )}
            <RootStack.Screen
              name="SharedTicket"
              navigationKey={String(isSignedIn)}
              getComponent={() => SharedTicketScreen}
            />
          </RootStack.Navigator>
        </FooterAccessoryContext>
      </ThumbnailContext>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
