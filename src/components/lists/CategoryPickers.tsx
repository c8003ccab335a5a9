import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { categoryColours, makeStyles } from '../../theme';
import { ChipRow, Field, Icon, iconNamed, Touchable } from '../../ui';

const words = t.lists.categories;

interface PickerProps {
  value: string;
  onChange: (value: string) => void;
}

interface SwatchProps {
  label: string;
  testID: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Swatch(props: SwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} role="radio" style={[styles.swatch, props.selected && styles.chosen]} />
  );
}

export function ColourPicker({ value, onChange }: PickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={words.colour} testID="category-colour">
      <ChipRow single label={words.colour}>
        {categoryColours.map(({ name, hex }) => (
          <Swatch
            key={name}
            label={t.common.colours[name]}
            testID={`category-colour-${name}`}
            selected={hex === value.toUpperCase()}
            onPress={() => onChange(hex)}
          >
            <View style={[styles.colour, { backgroundColor: hex }]} />
          </Swatch>
        ))}
      </ChipRow>
    </Field>
  );
}

export function IconPicker({
  value,
  colour,
  onChange,
}: PickerProps & { colour: string }): ReactElement {
  return (
    <Field label={words.icon} testID="category-icon">
      <ChipRow single label={words.icon}>
        {Object.entries(words.icons).map(([name, label]) => (
          <Swatch
            key={name}
            label={label}
            testID={`category-icon-${name}`}
            selected={name === value}
            onPress={() => onChange(name)}
          >
            <Icon
              name={iconNamed(name)}
              size={24}
              tone="secondary"
              colour={name === value ? colour : undefined}
            />
          </Swatch>
        ))}
      </ChipRow>
    </Field>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colours.primary },
  colour: { width: 32, height: 32, borderRadius: radius.pill },
}));
