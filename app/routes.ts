// Each screen's name and parameters. An item and a `day` together name one occurrence.
import type { ContactCard, Day, Kind, TextVersion } from '@porchnote/core/model';
import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { JobLink } from '../src/lib/views/job';

export type TabParams = Record<'Today' | 'Calendar' | 'Lists' | 'Settings', undefined>;

export type StackParams = {
  /** `next` is the path to open once signed in. */
  SignIn: { next?: string } | undefined;
  /** `forgot` asks for a new password along with the code. */
  SignInCode: { email: string; forgot?: boolean; next?: string };
  Setup: undefined;
  AcceptInvite: { token: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Folder: { folderId: string };
  Categories: undefined;
  /** Presets for the items made from templates. Bulk adding ignores `date`. */
  Templates: { folderId?: string; date?: Day } | undefined;
  /** `write` puts the cursor in the composer. */
  Item: JobLink & { noteId?: string; write?: boolean };
  ItemEditor:
    | (Partial<JobLink> & {
        templateId?: string;
        categoryId?: string;
        folderId?: string;
        kind?: Kind;
        date?: Day;
      })
    | undefined;
  Versions: { itemId: string; field: TextVersion['field'] };
  Briefing: JobLink;
  BriefingEditor: JobLink;
  Care: undefined;
  PersonEditor: { personId?: string } | undefined;
  ContactEditor: { contactId?: string; kind?: ContactCard['kind'] } | undefined;
  Members: undefined;
  Profile: undefined;
  Password: undefined;
  Notifications: undefined;
  Household: undefined;
  Unsent: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParams {}
  }
}

/** For navigating from outside a screen. */
export const rootNavigation = createNavigationContainerRef<StackParams>();
