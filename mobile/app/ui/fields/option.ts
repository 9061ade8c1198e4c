import type {IconName} from '../Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  description?: string;
  /** The heading that it is listed under. */
  group?: string;
  /** Searched, never shown. */
  keywords?: string;
}
