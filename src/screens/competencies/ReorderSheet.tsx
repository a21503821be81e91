import { type ReactElement, useState } from 'react';

import { moveItem } from '@domain/data/lists';

import { ActionButton } from '@/components/ActionButton';
import { IconButton } from '@/components/IconButton';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';

interface ReorderSheetProps {
  title: string;
  items: readonly { id: string; title: string }[];
  onSave: (ids: string[]) => Promise<unknown>;
  onClose: () => void;
}

/** Moves items with buttons, which a keyboard and a screen reader can also use. */
export function ReorderSheet({ title, items, onSave, onClose }: ReorderSheetProps): ReactElement {
  const [orderedItems, setOrderedItems] = useState(items);
  const showToast = useShowToast();
  const save = useAction(onSave);

  async function saveOrder(): Promise<void> {
    if (!(await save.run(orderedItems.map(({ id }) => id)))) return;
    showToast({ message: 'Order saved' });
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<ActionButton action={save} label="Save order" onPress={saveOrder} />}
    >
      <Stack gap="xs">
        {orderedItems.map((item, index) => (
          <Stack key={item.id} gap="xs">
            <Divider />
            <Inline gap="none">
              <Text variant="secondary" tabular style={{ minWidth: 28 }}>
                {index + 1}
              </Text>
              <Stack grow>
                <Text variant="row">{item.title}</Text>
              </Stack>
              <IconButton
                icon="arrow-up"
                label={`Move ${item.title} up`}
                size={20}
                color="primary"
                disabled={index === 0}
                onPress={() => setOrderedItems(moveItem(orderedItems, index, index - 1))}
              />
              <IconButton
                icon="arrow-down"
                label={`Move ${item.title} down`}
                size={20}
                color="primary"
                disabled={index === orderedItems.length - 1}
                onPress={() => setOrderedItems(moveItem(orderedItems, index, index + 1))}
              />
            </Inline>
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
