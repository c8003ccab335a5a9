// Every colour, size and typeface of the app. LOOK.md says what each is for.

const light = {
  page: '#F5F5F7',
  card: '#FFFFFF',
  hairline: '#EBEBEF',
  /** A quiet fill on a card: the composer, a neutral badge. */
  well: '#F0F0F4',
  /** The edge of fields and chips. */
  border: '#CFCFDB',
  /** The ring of an unticked check. */
  ring: '#8484A3',
  text: '#111117',
  secondary: '#5B5B7A',
  primary: '#003333',
  onPrimary: '#FFFFFF',
  primaryTint: '#DCEBE9',
  /** A large green surface. Unlike `primary`, it stays deep in the dark. */
  primaryCard: '#003333',
  onPrimaryCard: '#FFFFFF',
  onPrimaryCardSoft: '#C5DEDB',
  note: '#8A4B00',
  noteCard: '#FFF6DF',
  noteBadge: '#FFD98A',
  alert: '#B42318',
  alertCard: '#FEF0EE',
  alertBorder: '#F5C6C0',
  done: '#0F766E',
  link: '#17629F',
  hover: 'rgba(17, 17, 23, 0.03)',
  pressed: 'rgba(17, 17, 23, 0.08)',
  scrim: 'rgba(17, 17, 23, 0.45)',
  toast: '#1E1E27',
  onToast: '#FFFFFF',
  toastAction: '#FFD98A',
  /** Behind and on top of a photo, the same in both schemes. */
  photoBackdrop: '#000000',
  onPhoto: '#FFFFFF',
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  page: '#0E1213',
  card: '#1A2021',
  hairline: '#2A3233',
  well: '#262E2F',
  border: '#465152',
  ring: '#869394',
  text: '#E9EDED',
  secondary: '#A5B0B3',
  primary: '#8FD3CA',
  onPrimary: '#00201F',
  primaryTint: '#173836',
  primaryCard: '#0C4341',
  onPrimaryCard: '#F0F7F6',
  onPrimaryCardSoft: '#B5D5D1',
  note: '#FFD27D',
  noteCard: '#2C2412',
  noteBadge: '#57400F',
  alert: '#FFA398',
  alertCard: '#331A18',
  alertBorder: '#5E2C27',
  done: '#5CC8B8',
  link: '#8EC5F5',
  hover: 'rgba(255, 255, 255, 0.04)',
  pressed: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  toast: '#343E40',
  onToast: '#FFFFFF',
  toastAction: '#FFD98A',
  photoBackdrop: '#000000',
  onPhoto: '#FFFFFF',
};

export const colours = { light, dark };

export interface PersonColour {
  tint: string;
  text: string;
}

interface Person extends PersonColour {
  /** Brighter than `text`, so that two people can be told apart at a few pixels. */
  dot: string;
}

export const people: Record<keyof typeof colours, [Person, ...Person[]]> = {
  light: [
    { tint: '#E4E1FF', text: '#4338CA', dot: '#7C4DF0' },
    { tint: '#D6ECFA', text: '#17629F', dot: '#0B93CF' },
    { tint: '#FCE0EA', text: '#A3154D', dot: '#E0457B' },
    { tint: '#DCF3E3', text: '#166534', dot: '#22984F' },
    { tint: '#FFE6D2', text: '#9A3F0B', dot: '#E06C0B' },
    { tint: '#D3F1F1', text: '#0B6470', dot: '#0B6470' },
    { tint: '#F4E0FA', text: '#80239B', dot: '#C04BDD' },
    { tint: '#EDEFCB', text: '#585E0C', dot: '#7F8A0A' },
  ],
  dark: [
    { tint: '#2E2A5C', text: '#C3BDFF', dot: '#A495FF' },
    { tint: '#16354D', text: '#9CD0F7', dot: '#4DB8F5' },
    { tint: '#4A1F31', text: '#FBAFCB', dot: '#F77FAE' },
    { tint: '#193B27', text: '#9BDFB1', dot: '#5FCF85' },
    { tint: '#482A15', text: '#FFBE8F', dot: '#FF9F57' },
    { tint: '#123A3F', text: '#8ADDE3', dot: '#8ADDE3' },
    { tint: '#3F2349', text: '#E4B2F4', dot: '#DB8AF5' },
    { tint: '#353815', text: '#D5DB86', dot: '#C3CC4E' },
  ],
};

/** A category stores its colour, so each of these shows on a light and on a dark card. */
export const categoryColours = [
  { name: 'teal', hex: '#2BA896' },
  { name: 'green', hex: '#65A30D' },
  { name: 'orange', hex: '#D97706' },
  { name: 'red', hex: '#E5534B' },
  { name: 'pink', hex: '#E0679B' },
  { name: 'purple', hex: '#C056C9' },
  { name: 'indigo', hex: '#6C63FF' },
  { name: 'blue', hex: '#2B7FC4' },
  { name: 'sky', hex: '#0EA5C6' },
  { name: 'slate', hex: '#64748B' },
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

/**
 * Font scale limit for titles and docked controls. Beyond it they leave the content no height on a
 * small screen. Body text and inputs scale without a limit.
 */
export const MAX_FONT_SCALE = 1.5;

export const size = { target: 44, bar: 56, fab: 56, content: 640 } as const;

export const shadow = {
  card: '0 1px 4px rgba(0, 0, 0, 0.06)',
  /** Falls only downwards, so that it leaves no seam between the slices of one card. */
  cardFoot: '0 2px 3px -1px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.22)',
} as const;

export const typeScale = {
  title: { fontSize: 24, lineHeight: 30 },
  header: { fontSize: 18, lineHeight: 24 },
  reading: { fontSize: 18, lineHeight: 26 },
  row: { fontSize: 15, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  meta: { fontSize: 13, lineHeight: 18 },
} as const;
