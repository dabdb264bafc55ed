import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect } from 'react';

import { deferred } from '@Components/deferred';
import { useTheme } from '@Hooks/useTheme';
import { MODULE_PAGES } from '@Modules/registry';
import { BoardScreen } from '@Screens/Board/BoardScreen';
import { backendAddress, userChoosesServer } from '@Services/Backend/address';
import { followHistory } from '@Services/Device/history';
import { navigatorRef } from '@Services/navigator';
import { usePreference } from '@Services/Saved/preferences';
import { useFromStore } from '@Services/Storage/store';
import type { StackRoutes } from '@Types/navigation';

const Stack = createNativeStackNavigator<StackRoutes>();

// Without a header of our own, a browser would load the stock one only to hide it.
const NO_HEADER = { headerShown: false, header: () => null };

const Connect = deferred('ConnectScreen');
const Onboarding = deferred('OnboardingScreen');
const Settings = deferred('SettingsScreen');
const Units = deferred('UnitsScreen');
const Reminder = deferred('ReminderScreen');
const Server = deferred('ServerScreen');

const lacksServer = () => userChoosesServer() && !backendAddress();

export const AppStack = memo(function AppStack() {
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
    <NavigationContainer ref={navigatorRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {unconnected ? (
          <Stack.Screen name="Connect" component={Connect} />
        ) : onboarded ? (
          <>
            <Stack.Screen name="Board" component={BoardScreen} />
            <Stack.Screen name="Settings" component={Settings} />
            {MODULE_PAGES.map(({ route, Page }) => (
              <Stack.Screen key={route} name={route} component={Page} />
            ))}
            <Stack.Screen name="Units" component={Units} />
            <Stack.Screen name="Reminder" component={Reminder} />
            <Stack.Screen name="Server" component={Server} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={Onboarding} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
