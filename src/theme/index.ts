export { fontFiles } from './fonts';
export { paperThemes, useNavigationTheme } from './libraryThemes';
export { makeStyles, ThemeContext, themes, useTheme, type Theme } from './theme';
export {
  categoryColours,
  MAX_FONT_SCALE,
  radius,
  size,
  space,
  type ColourName,
  type PersonColour,
} from './tokens';
