import type { ComponentType } from 'react';

import type { Tone } from '@Constants/palette';

import type { IconName } from './icon';
import type { ModuleSource } from './moduleSource';
import type { RouteName } from './navigation';

/** A page that Settings leads to, and its row there. */
export interface SettingsPage {
  route: RouteName;
  title: string;
  icon: IconName;
  Page: ComponentType;
  /** What the row says is chosen. Also called while the module is off. */
  useValue: () => string;
}

/** All that the rest of the app knows of a module. Its hooks run only while it is on. */
export interface BoardModule {
  /** Users store it, so it never changes. */
  id: string;
  title: string;
  icon: IconName;
  accent: Tone;
  /** What the engine keeps loaded, each after those that it depends on. The card shows the last. */
  sources: ModuleSource<unknown>[];
  Card: ComponentType;
  /** About how tall its card is, by which a wide board shares out its room. */
  height: (open: boolean) => number;
  Tile: ComponentType;
  settings?: SettingsPage;
  /** The line under its name in Settings. */
  useSummary: () => string;
  /** Why it cannot work here, to follow its title. Its card is then one slim line, with no tile. */
  unavailable?: () => string | undefined;
  /** Sets up whatever is missing, when the demo's banner is tapped. */
  fillDemo?: () => void;
}
