import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import type { Schemas } from '@/services/api/types';

export interface ScreenDefinition {
  /** Reads its params with `useRouteParams`. */
  component: ComponentType;
  /** The deep link pattern of the pushed screen, such as `stores/:selectedId?`. */
  path: string;
  /** The roles that may open the screen. The default is everyone. */
  roles?: Schemas['Role'][];
  /** Also shows the screen as a tab, under the route name `<name>Tab`. */
  tab?: { icon: IconName; labelKey: ParseKeys };
}

export type ScreenTable<Routes> = Record<keyof Routes, ScreenDefinition>;

/** The params of a screen built on `ListDetail`. */
export type SelectionParams = { selectedId?: string } | undefined;
