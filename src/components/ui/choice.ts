import type { LucideIcon } from 'lucide-react-native';

/** The props of a control that selects one of a few options. */
export interface ChoiceProps<Value extends string | number> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  /** No option is selected when none has this value. */
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}
