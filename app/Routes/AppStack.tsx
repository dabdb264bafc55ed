import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement, useEffect, useLayoutEffect } from 'react';

import { InFrontContext } from '@Contexts/inFront';
import { useTheme } from '@Hooks/useTheme';
import { MODULE_PAGES } from '@Modules/registry';
import { OnboardingScreen } from '@Screens/Onboarding/OnboardingScreen';
import { ReminderScreen } from '@Screens/Reminder/ReminderScreen';
import { ConnectScreen, ServerScreen } from '@Screens/Server/ServerScreens';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { UnitsScreen } from '@Screens/Units/UnitsScreen';
import { backendAddress, userChoosesServer } from '@Services/Backend/address';
import { followHistory } from '@Services/Device/history';
import { usePresence } from '@Services/Device/presence';
import { goToAwaitedScreen, navigatorRef } from '@Services/navigator';
import { usePreference } from '@Services/Saved/preferences';
import { useFromStore } from '@Services/Storage/store';
import type { StackRoutes } from '@Types/navigation';

const Stack = createNativeStackNavigator<StackRoutes>();

// Without a header of our own, a browser would draw the stock one only to hide it.
const NO_HEADER = { headerShown: false, header: () => null };

const lacksServer = () => userChoosesServer() && !backendAddress();

const InStack = ({ children }: { children: ReactElement }) => (
  <InFrontContext value={useIsFocused()}>{children}</InFrontContext>
);

function BoardRoute({ children }: { children?: ReactElement }) {
  const inFront = useIsFocused();
  useLayoutEffect(() => {
    if (!inFront) return;
    usePresence.setState({ boardShown: true });
    return () => usePresence.setState({ boardShown: false });
  }, [inFront]);
  return children;
}

/** Without `board`, the Board's route is empty, for a Board that is drawn over it. */
export const AppStack = memo(function AppStack({ board }: { board?: ReactElement }) {
  const { scheme, colors } = useTheme();
  const onboarded = usePreference('onboardingDone');
  const unconnected = useFromStore(lacksServer);
  useEffect(followHistory, []);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      ref={navigatorRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={goToAwaitedScreen}
    >
      <Stack.Navigator
        screenOptions={NO_HEADER}
        screenLayout={({ children }) => <InStack>{children}</InStack>}
      >
        {unconnected ? (
          <Stack.Screen name="Connect" component={ConnectScreen} />
        ) : onboarded ? (
          <>
            <Stack.Screen name="Board">{() => <BoardRoute>{board}</BoardRoute>}</Stack.Screen>
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            {MODULE_PAGES.map(({ route, Page }) => (
              <Stack.Screen key={route} name={route} component={Page} />
            ))}
            <Stack.Screen name="Units" getComponent={() => UnitsScreen} />
            <Stack.Screen name="Reminder" getComponent={() => ReminderScreen} />
            <Stack.Screen name="Server" getComponent={() => ServerScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
