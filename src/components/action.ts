import type { IconName } from './Icon';

/** A button as data, for components that choose the button's look themselves. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
}
