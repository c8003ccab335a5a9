import type { ReactElement } from 'react';
import { Image } from 'react-native';

/** The app's icon, as decoration beside its name. */
export function Logo({ size = 88 }: { size?: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
