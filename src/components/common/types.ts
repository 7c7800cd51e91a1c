import type { ComponentType } from 'react';

export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  fill?: string;
  strokeWidth?: number;
}>;

export interface LabeledAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}
