import type { ComponentType } from 'react';

import type { Tone } from '@Constants/palette';

import type { IconName } from './icon';
import type { SettingsPage } from './navigation';

/** All that the Board and Settings know of a module. */
export interface BoardModule {
  /** Users store it, so it never changes. */
  id: string;
  title: string;
  icon: IconName;
  accent: Tone;
  settings?: { page: SettingsPage; title: string };
  Card: ComponentType;
  Tile: ComponentType;
  /** The line under its name in Settings. Called only while the module is on. */
  useSummary: () => string;
  /** Sets up whatever is missing, when the demo's banner is tapped. */
  fillSample?: () => void;
}
