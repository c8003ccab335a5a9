// A route of its own, so that the back gesture works and the step survives a reload: phone
// browsers often discard the tab while its user reads the e-mail.
import type { ReactElement } from 'react';

import { CodeStep } from '../../src/components/entry/CodeStep';
import type { ScreenProps } from '../routes';

export function SignInCodeScreen({ route, navigation }: ScreenProps<'SignInCode'>): ReactElement {
  const { email, forgot = false } = route.params;
  return <CodeStep email={email} forgot={forgot} onBack={() => navigation.goBack()} />;
}
