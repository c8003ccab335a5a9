// Every screen, grouped by what it needs: nothing, a signed-in person, or a loaded household.
// With inline requires, `getComponent` defers a screen's modules until it is first opened.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useOptionalSession } from '../src/hooks';
import { AcceptInviteScreen } from './entry/AcceptInviteScreen';
import { SetupScreen } from './entry/SetupScreen';
import { SignInCodeScreen } from './entry/SignInCodeScreen';
import { SignInScreen } from './entry/SignInScreen';
import { householdLayout } from './HouseholdGate';
import type { StackParams } from './routes';
import { BriefingScreen } from './stack/BriefingScreen';
import { BriefingEditorScreen } from './stack/BriefingEditorScreen';
import { CareScreen } from './stack/CareScreen';
import { CategoriesScreen } from './stack/CategoriesScreen';
import { ContactEditorScreen } from './stack/ContactEditorScreen';
import { FolderScreen } from './stack/FolderScreen';
import { HouseholdScreen } from './stack/HouseholdScreen';
import { ItemScreen } from './stack/ItemScreen';
import { ItemEditorScreen } from './stack/ItemEditorScreen';
import { MembersScreen } from './stack/MembersScreen';
import { NotificationsScreen } from './stack/NotificationsScreen';
import { PasswordScreen } from './stack/PasswordScreen';
import { PersonEditorScreen } from './stack/PersonEditorScreen';
import { ProfileScreen } from './stack/ProfileScreen';
import { TemplatesScreen } from './stack/TemplatesScreen';
import { UnsentScreen } from './stack/UnsentScreen';
import { VersionsScreen } from './stack/VersionsScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack({ signedIn }: { signedIn: boolean }): ReactElement {
  // A new user has a session, but `signedIn` stays false until they have entered a name on SignIn.
  const hasSession = useOptionalSession() !== null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {signedIn ? (
        <>
          <Stack.Group screenLayout={householdLayout}>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="Folder" getComponent={() => FolderScreen} />
            <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
            <Stack.Screen name="Templates" getComponent={() => TemplatesScreen} />
            <Stack.Screen name="Item" getComponent={() => ItemScreen} />
            <Stack.Screen
              name="Versions"
              getComponent={() => VersionsScreen}
              initialParams={{ field: 'description' }}
            />
            <Stack.Screen name="Briefing" getComponent={() => BriefingScreen} />
            <Stack.Screen name="Care" getComponent={() => CareScreen} />
            <Stack.Screen name="Members" getComponent={() => MembersScreen} />
            <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
            <Stack.Screen name="Password" getComponent={() => PasswordScreen} />
            <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
            <Stack.Screen name="Household" getComponent={() => HouseholdScreen} />
          </Stack.Group>
          <Stack.Group
            screenLayout={householdLayout}
            screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          >
            <Stack.Screen name="ItemEditor" getComponent={() => ItemEditorScreen} />
            <Stack.Screen name="BriefingEditor" getComponent={() => BriefingEditorScreen} />
            <Stack.Screen name="PersonEditor" getComponent={() => PersonEditorScreen} />
            <Stack.Screen name="ContactEditor" getComponent={() => ContactEditorScreen} />
          </Stack.Group>
          <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
          <Stack.Screen name="Unsent" getComponent={() => UnsentScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          {!hasSession && (
            <Stack.Screen
              name="SignInCode"
              getComponent={() => SignInCodeScreen}
              options={{ animation: 'fade' }}
            />
          )}
        </>
      )}
      <Stack.Screen name="AcceptInvite" getComponent={() => AcceptInviteScreen} />
    </Stack.Navigator>
  );
}
