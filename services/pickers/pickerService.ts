import type { ComponentType } from 'react';

export type PickerMode = 'date' | 'time';

export interface PickerProps {
  mode: PickerMode;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minDay?: string;
  maxDay?: string;
  /** The device's zone, in which Android's calendar always reads `minDay` and `maxDay`. */
  timeZone: string;
  /** A dialog calls this once, on confirmation. An inline picker calls it on every change. */
  onChange: (value: string) => void;
  /** Called when a dialog is cancelled. */
  onDismiss: () => void;
}

export interface PickerService {
  /** A `dialog` presents itself when mounted. An `inline` picker needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}
