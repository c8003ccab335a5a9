// The system's date and time pickers: a dialog on Android, and a sheet with Done on iOS.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { radius, space, useTheme } from '../../theme';
import { Button } from '../Button';
import { Field, FieldBox } from '../Field';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ClearButton, type PickerProps } from './picker';
import { fromPickerDate, toPickerDate } from './pickerDates';

const FORMATS = {
  date: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} as const;

export function PhonePicker(props: PickerProps): ReactElement {
  const { mode, label, hint, error, value, onChange, clearable = true, testID } = props;
  const { colours, scheme } = useTheme();
  const [draft, setDraft] = useState<Date>();
  const shown = value
    ? new Intl.DateTimeFormat(undefined, FORMATS[mode]).format(toPickerDate(mode, value))
    : t.common.pick[mode];

  const accept = (date: Date) => {
    setDraft(undefined);
    onChange(fromPickerDate(mode, date));
  };

  const open = () => {
    Keyboard.dismiss();
    const start = value ? toPickerDate(mode, value) : new Date();
    if (!value && mode === 'time') start.setHours(start.getHours() + 1, 0);
    if (Platform.OS === 'ios') setDraft(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        onValueChange: (_event, date) => accept(date),
      });
  };

  return (
    <Field label={label} hint={hint} error={error} testID={testID}>
      <FieldBox invalid={!!error}>
        <Touchable
          role="button"
          label={`${label}, ${shown}`}
          testID={testID}
          onPress={open}
          style={styles.opener}
        >
          <Icon
            name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
            size={20}
            tone="secondary"
          />
          <Text tone={value ? 'text' : 'secondary'} style={styles.value}>
            {shown}
          </Text>
        </Touchable>
        {clearable && !!value && <ClearButton {...props} onPress={() => onChange('')} />}
      </FieldBox>
      {draft && (
        <Sheet
          title={label}
          testID={`${testID}-sheet`}
          onClose={() => setDraft(undefined)}
          footer={
            <Button label={t.common.done} testID={`${testID}-done`} onPress={() => accept(draft)} />
          }
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
            accentColor={colours.done}
            themeVariant={scheme}
            style={styles.picker}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  value: { flexShrink: 1 },
  picker: { alignSelf: 'center' },
});
