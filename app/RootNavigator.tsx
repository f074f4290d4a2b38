import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useIsOnboarded } from '@/store/profileStore';
import { colors, durations } from '@/theme';
import type { RootStackParamList } from '@/types/navigation';

import { PlaceDetailScreen } from './atlas/PlaceDetailScreen';
import { PlaceSearchScreen } from './atlas/PlaceSearchScreen';
import { CompareScreen } from './decision/CompareScreen';
import { OfferReaderScreen } from './decision/OfferReaderScreen';
import { RaiseTestScreen } from './decision/RaiseTestScreen';
import { KitDetailScreen } from './kit/KitDetailScreen';
import { KitPurchaseScreen } from './kit/KitPurchaseScreen';
import { HomeSetupScreen } from './onboarding/HomeSetupScreen';
import { MethodLimitsScreen } from './onboarding/MethodLimitsScreen';
import { WelcomeScreen } from './onboarding/WelcomeScreen';
import { IncomeScreen } from './profile/IncomeScreen';
import { ShareScreen } from './profile/ShareScreen';
import { HomeSettingsScreen } from './settings/HomeSettingsScreen';
import { MethodScreen } from './settings/MethodScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TabNavigator } from './tabs/TabNavigator';
import { DecisionRoomScreen } from './twin/DecisionRoomScreen';
import { SafetyScreen } from './twin/SafetyScreen';
import { TwinOptInScreen } from './twin/TwinOptInScreen';
import { TwinThreadScreen } from './twin/TwinThreadScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const isOnboarded = useIsOnboarded();

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Income" component={IncomeScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen
              name="PlaceSearch"
              component={PlaceSearchScreen}
              options={{ animation: 'fade', animationDuration: durations.modal }}
            />
            <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
            <Stack.Screen name="RaiseTest" component={RaiseTestScreen} />
            <Stack.Screen name="OfferReader" component={OfferReaderScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="KitPurchase" component={KitPurchaseScreen} />
            <Stack.Screen name="KitDetail" component={KitDetailScreen} />
            <Stack.Screen name="TwinOptIn" component={TwinOptInScreen} />
            <Stack.Screen name="TwinThread" component={TwinThreadScreen} />
            <Stack.Screen name="DecisionRoom" component={DecisionRoomScreen} />
            <Stack.Screen name="Safety" component={SafetyScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="HomeSettings" component={HomeSettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Method" component={MethodScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="MethodLimits" component={MethodLimitsScreen} />
            <Stack.Screen name="HomeSetup" component={HomeSetupScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
