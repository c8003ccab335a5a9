// The primitives that screens are built from. None of them knows about households or items.
export { Avatar, AvatarStack, type AvatarPerson } from './Avatar';
export { Badge } from './Badge';
export { Button, type Action } from './Button';
export { Card, CardButton, CardSlice, type CardTone } from './Card';
export { Chip, ChipRow } from './Chip';
export {
  cancelDialogs,
  choose,
  confirm,
  confirmDiscard,
  onDialogOpen,
  type ChoiceOption,
} from './dialogs';
export { Divider } from './Divider';
export { EditorFrame } from './EditorFrame';
export { EmptyState, Loading } from './EmptyState';
export { Counter, Field } from './Field';
export { CredentialsForm, FieldRow } from './FormLayout';
export { Icon, iconNamed, type IconName } from './Icon';
export { Fab, IconButton } from './IconButton';
export { Input } from './Input';
export { useKeyboardHeight } from './keyboard';
export { Column, listPadding, Row } from './Layout';
export { ListRow, type ListRowProps } from './ListRow';
export { Logo } from './Logo';
export { Banner, Notice } from './Notice';
export { Overlay } from './Overlay';
export { DateField, TimeField } from './pickers';
export { PillInput, SearchField } from './PillInput';
export { CheckMark, RoundCheck } from './RoundCheck';
export { Screen, TabScreen } from './Screen';
export { Caption, Section, SectionHeading } from './Section';
export { Segments } from './Segments';
export { Sheet } from './Sheet';
export { SwitchRow } from './SwitchRow';
export { TabBar } from './TabBar';
export { Text, type TextProps } from './Text';
export { FormField, TextField, type TextFieldProps } from './TextField';
export { clearToasts, showToast, type Toast } from './toasts';
export { Touchable } from './Touchable';
export { UiProvider } from './UiProvider';
export { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
