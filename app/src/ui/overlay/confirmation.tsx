import { create } from 'zustand';

import { Button } from '../button';
import { Row } from '../layout';
import { Text } from '../text';

import { Dialog } from './dialog';

export interface Confirmation {
  title: string;
  message: string;
  /** Names what will happen, such as "Cancel shift". Never "OK". */
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ confirmation: PendingConfirmation | null }>(() => ({
  confirmation: null,
}));

/** Do not call it from inside a `Dialog`: iOS presents only one sibling modal at a time. */
export function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

function submitAnswer(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

export function dismissConfirmation(): void {
  submitAnswer(false);
}

export function ConfirmationHost() {
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, dismissLabel = 'Go back', isDestructive } = confirmation;

  return (
    <Dialog title={title} onClose={dismissConfirmation}>
      <Text>{message}</Text>
      <Row justify="flex-end" wrap>
        <Button label={dismissLabel} variant="plain" onPress={dismissConfirmation} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => submitAnswer(true)}
        />
      </Row>
    </Dialog>
  );
}
