// Rounded inputs with no label above them: the search box and a message composer.
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '../i18n';
import { makeStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useFocus } from './useFocus';

interface PillInputProps extends InputProps {
  icon?: IconName;
  trailing?: ReactNode;
}

/** The label doubles as the placeholder. A multiline one grows to about five lines, then scrolls. */
export function PillInput({ icon, trailing, style, ...input }: PillInputProps): ReactElement {
  const styles = useStyles();
  const [focused, focusHandlers] = useFocus(input);
  return (
    <View style={[styles.pill, icon && styles.withIcon, focused && styles.focused]}>
      {icon && <Icon name={icon} size={20} tone="secondary" />}
      <Input
        placeholder={input.label}
        {...input}
        style={[styles.input, icon && styles.afterIcon, style]}
        {...focusHandlers}
      />
      {trailing}
    </View>
  );
}

export function SearchField(
  props: InputProps & { onChangeText: (text: string) => void },
): ReactElement {
  return (
    <PillInput
      icon="magnify"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            tone="secondary"
            label={t.common.clearSearch}
            testID={`${props.testID}-clear`}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    borderRadius: 23,
    borderWidth: 1,
    borderColor: colours.well,
    backgroundColor: colours.well,
  },
  withIcon: { paddingLeft: space.md, borderColor: colours.border, backgroundColor: colours.card },
  focused: { borderColor: colours.primary },
  input: { maxHeight: 132 },
  afterIcon: { paddingLeft: space.sm },
}));
