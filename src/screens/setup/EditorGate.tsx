import { type ReactElement, useState } from 'react';

import { FallbackScreen } from '@/components/FallbackScreen';
import { createId } from '@/device/createId';
import type { Loadable } from '@/hooks/loadable';

export interface EditorProps<T> {
  /** The stored item's id, or the one that a new item will take. */
  id: string;
  /** Undefined for a new item. */
  stored: T | undefined;
  /** Every other item of the program, archived ones included. */
  others: T[];
}

interface EditorGateProps<T> {
  title: string;
  noun: string;
  items: Loadable<T[]>;
  editedId: string | undefined;
  children: (props: EditorProps<T>) => ReactElement;
}

/** Renders a form once its data has loaded, because a form reads its defaults only once. */
export function EditorGate<T extends { id: string }>(props: EditorGateProps<T>): ReactElement {
  const { title, noun, items, editedId, children } = props;
  const [newId] = useState(createId);
  const id = editedId ?? newId;
  const stored = items.data?.find((item) => item.id === editedId);
  if (items.data && (stored || !editedId)) {
    return children({ id, stored, others: items.data.filter((item) => item.id !== id) });
  }
  return <FallbackScreen title={title} loadable={items} noun={noun} />;
}
