import type { ComponentType } from 'react';

import type { Role } from '@domain/schemas/members';

export interface RouteDefinition {
  /** The website's URL. Params that the path does not name become its query string. */
  path: string;
  /** The browser tab's title. */
  title: string;
  roles: readonly Role[];
  component: ComponentType;
}

/** Params are strings, so that they survive a reload of the website. */
export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
