import { Children, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Row } from './Layout';

/** Date and time fields side by side, or one under the other where they would be cut short. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (field) => field && <View style={styles.cell}>{field}</View>)}
    </Row>
  );
}

interface CredentialsFormProps {
  /** Whose password this is, for a form that has no field for the address. */
  account?: string;
  children: ReactNode;
}

/** Goes around an address and a password: a browser's password manager looks for a real form. */
export function CredentialsForm({ account, children }: CredentialsFormProps): ReactNode {
  if (Platform.OS !== 'web') return children;
  return (
    <form noValidate style={{ display: 'contents' }} onSubmit={(event) => event.preventDefault()}>
      {!!account && <input type="email" hidden readOnly autoComplete="username" value={account} />}
      {children}
    </form>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
