import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

interface WeekInfo {
  /** Monday is 1. */
  firstDay: number;
}

/** The day that weeks start on where this device is set. Monday is 0, and is the default. */
export function firstWeekday(): number {
  // Here Sunday is 1.
  if (Platform.OS !== 'web') return ((getCalendars()[0].firstWeekday ?? 2) + 5) % 7;
  // expo-localization has no answer in a browser. Some have a method for it and some a property.
  const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } =
    new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) - 1;
}
