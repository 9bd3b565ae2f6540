import { type PropsWithChildren, useState } from 'react';

import { OnlineButton } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ScreenFooter } from '@/ui/screen/screen';
import { ScrollBody } from '@/ui/screen/scroll-body';
import type { ImportQuestion } from '@scheduling/domain/api/import-report';
import type { ImportAnswers } from '@scheduling/domain/api/imports';
import { parseCodeAnswer } from '@scheduling/domain/imports/grid-codes';

import { QuestionField } from './question-field';
import type { ImportFlow } from './use-import-flow';

function findAnswerProblem({ type }: ImportQuestion, answer: string): string | undefined {
  if (answer.trim() === '') return 'Required';
  return type === 'code' && !parseCodeAnswer(answer)
    ? 'Enter both times, such as 06:00 to 18:00'
    : undefined;
}

interface QuestionFormProps extends PropsWithChildren {
  flow: ImportFlow;
  questions: ImportQuestion[];
  onSubmit: (answers: ImportAnswers) => void;
}

export function QuestionForm({ flow, questions, onSubmit, children }: QuestionFormProps) {
  const [editedAnswers, setEditedAnswers] = useState<ImportAnswers>({});
  const [isValidated, setIsValidated] = useState(false);
  const getAnswer = ({ id, answer, suggestion }: ImportQuestion) =>
    editedAnswers[id] ?? answer ?? suggestion ?? '';
  const findProblem = (question: ImportQuestion) =>
    findAnswerProblem(question, getAnswer(question));
  const hasProblem = questions.some(findProblem);

  function submitAnswers() {
    setIsValidated(hasProblem);
    if (!hasProblem)
      onSubmit(Object.fromEntries(questions.map((question) => [question.id, getAnswer(question)])));
  }

  return (
    <>
      <ScrollBody>
        <Section title="Questions about this file">
          <Card>
            <Column gap="xl">
              {questions.map((question) => (
                <QuestionField
                  key={question.id}
                  question={question}
                  value={getAnswer(question)}
                  problem={isValidated ? findProblem(question) : undefined}
                  onChange={(answer) =>
                    setEditedAnswers({ ...editedAnswers, [question.id]: answer })
                  }
                />
              ))}
            </Column>
          </Card>
        </Section>
        {children}
      </ScrollBody>
      <ScreenFooter>
        {isValidated && hasProblem && (
          <Notice tone="muted" message="Check the answers marked above." />
        )}
        {flow.problem ? <Notice tone="critical" message={flow.problem} /> : null}
        <OnlineButton
          label="Show preview"
          variant="primary"
          isPending={flow.isPending}
          onPress={submitAnswers}
        />
      </ScreenFooter>
    </>
  );
}
