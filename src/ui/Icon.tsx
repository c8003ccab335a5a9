// One text node of a fixed size: cheap in long lists, and nothing shifts when the font arrives.
// Icons are decoration. Whatever holds one carries the label.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme, type ColourName } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontFile = MaterialCommunityIcons.font;

/** False while a browser is still fetching the icon font, and would draw boxes. */
export const IconFontReady = createContext(true);

/** Narrows a stored name, such as a category's, to one that can be drawn. */
export function iconNamed(name: string, fallback: IconName = 'tag-outline'): IconName {
  return typeof MaterialCommunityIcons.glyphMap[name as IconName] === 'number'
    ? (name as IconName)
    : fallback;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColourName;
  /** A person's or category's colour, in place of `tone`. */
  colour?: string;
}

export function Icon({ name, size = 22, tone = 'text', colour }: IconProps): ReactElement {
  const { colours } = useTheme();
  const ready = useContext(IconFontReady);
  const box = { width: size, height: size, fontSize: size, lineHeight: size };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, box, { color: colour ?? colours[tone] }]}
    >
      {ready && String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    flexShrink: 0,
    includeFontPadding: false,
    userSelect: 'none',
  },
});
