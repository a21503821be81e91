import type { ReactElement } from 'react';

import { FallbackScreen } from '@/components/FallbackScreen';
import type { Loadable } from '@/hooks/loadable';

import type { RecordState } from './useRecord';

interface RecordLoaderProps<State extends RecordState> {
  title: string;
  noun: string;
  isNew: boolean;
  loadable: Loadable<State>;
  renderEditor: (state: State) => ReactElement;
  renderLocked: (record: NonNullable<State['record']>) => ReactElement;
}

/** Chooses among a record's editor, its read-only view and the screen's fallback states. */
export function RecordLoader<State extends RecordState>({
  title,
  noun,
  isNew,
  loadable,
  renderEditor,
  renderLocked,
}: RecordLoaderProps<State>): ReactElement {
  const state = loadable.data;
  if (!state || (!state.record && !isNew)) {
    return <FallbackScreen title={title} loadable={loadable} noun={noun} />;
  }
  return state.record && !state.isEditable ? renderLocked(state.record) : renderEditor(state);
}
