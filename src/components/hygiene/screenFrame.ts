import type { ReactNode } from 'react';

/** The `Screen` props that the views of the Hygiene tab share. */
export interface ScreenFrame {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  toolbar?: ReactNode;
  maxWidth?: number;
}
