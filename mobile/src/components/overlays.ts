import type { LucideIcon } from 'lucide-react-native';
import { createContext, type ReactNode } from 'react';
import { createRequiredContext } from '../utils/requiredContext';

export type MenuAction = {
  label: string;
  icon: LucideIcon;
  danger?: boolean;
  /** A rejection is shown to the member. */
  onPress(): unknown;
};

export type Question = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
};

export type ToastAction = { label: string; onPress(): void };

export type Overlays = {
  /** Shows a passing message. */
  tell(text: string, action?: ToastAction): void;
  /** Shows why something failed. */
  tellFailure(error: unknown): void;
  confirm(question: Question): Promise<boolean>;
  menu(title: string, actions: (MenuAction | false)[]): void;
  /** Shows a sheet or a viewer that outlives the row which opened it. */
  present(render: (close: () => void) => ReactNode): void;
};

export const [OverlaysContext, useOverlays] =
  createRequiredContext<Overlays>('Overlays');

/** True while a sheet or a dialog lies over the screen. */
export const CoveredContext = createContext(false);

/** A message told while a modal is open. Outside the modal it would be covered. */
export const ModalToastContext = createContext<ReactNode>(null);
