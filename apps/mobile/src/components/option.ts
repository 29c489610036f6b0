import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface DetailedOption<Value> extends Option<Value> {
  hint?: string;
  icon?: IconName;
  image?: number;
}

export interface SelectionProps<Value, Item = Option<Value>> {
  /** The group's accessible name. */
  label: string;
  options: readonly Item[];
  value: Value | undefined;
  onChange(value: Value): void;
}
