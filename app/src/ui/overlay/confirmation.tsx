import { create } from 'zustand';

import { Button } from '../button';
import { Row } from '../layout';
import { Text } from '../text';

import { Dialog } from './dialog';

export interface Question {
  title: string;
  message: string;
  /** Names what will happen, such as "Cancel shift". Never "OK". */
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  resolve: (isConfirmed: boolean) => void;
}

const useQuestionStore = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Do not call it from inside a `Dialog`: iOS presents only one sibling modal at a time. */
export function askConfirmation(question: Question): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolve) =>
    useQuestionStore.setState({ question: { ...question, resolve } }),
  );
}

function submitAnswer(isConfirmed: boolean): void {
  useQuestionStore.getState().question?.resolve(isConfirmed);
  useQuestionStore.setState({ question: null });
}

export function dismissConfirmation(): void {
  submitAnswer(false);
}

export function ConfirmationHost() {
  const question = useQuestionStore((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, dismissLabel = 'Go back', isDestructive } = question;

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
