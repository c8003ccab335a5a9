import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { BrowserPicker } from './BrowserPicker';
import { PhonePicker } from './PhonePicker';
import type { WhenFieldProps } from './picker';

const Picker = Platform.OS === 'web' ? BrowserPicker : PhonePicker;

export function DateField(props: WhenFieldProps): ReactElement {
  return <Picker {...props} mode="date" />;
}

export function TimeField(props: WhenFieldProps): ReactElement {
  return <Picker {...props} mode="time" />;
}
