// Every screen, grouped by what it needs: nothing, a signed-in person, or a loaded household.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AcceptInviteScreen } from './entry/AcceptInviteScreen';
import { SetupScreen } from './entry/SetupScreen';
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
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {signedIn ? (
        <>
          <Stack.Group screenLayout={householdLayout}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Folder" component={FolderScreen} />
            <Stack.Screen name="Categories" component={CategoriesScreen} />
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="Item" component={ItemScreen} />
            <Stack.Screen
              name="Versions"
              component={VersionsScreen}
              initialParams={{ field: 'description' }}
            />
            <Stack.Screen name="Briefing" component={BriefingScreen} />
            <Stack.Screen name="Care" component={CareScreen} />
            <Stack.Screen name="Members" component={MembersScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Password" component={PasswordScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="Household" component={HouseholdScreen} />
          </Stack.Group>
          <Stack.Group
            screenLayout={householdLayout}
            screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          >
            <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
            <Stack.Screen name="BriefingEditor" component={BriefingEditorScreen} />
            <Stack.Screen name="PersonEditor" component={PersonEditorScreen} />
            <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
          </Stack.Group>
          <Stack.Screen name="Setup" component={SetupScreen} />
          <Stack.Screen name="Unsent" component={UnsentScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
    </Stack.Navigator>
  );
}
