import type { ReactElement } from 'react';

import type { Loadable } from '@/hooks/loadable';

import { Loaded, NotFound } from './Loaded';
import { Screen } from './Screen';

interface FallbackScreenProps {
  title: string;
  loadable: Loadable<unknown>;
  /** Names the item that is missing once `loadable` has loaded. */
  noun?: string;
}

/** The loading, error and not-found states of a screen whose frame depends on its data. */
export function FallbackScreen({ title, loadable, noun }: FallbackScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <Loaded loadable={loadable}>{() => noun && <NotFound noun={noun} />}</Loaded>
    </Screen>
  );
}
