import type {IconName} from './Icon';

/** Something that a part offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}
