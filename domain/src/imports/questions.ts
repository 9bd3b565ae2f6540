import type { ImportQuestion } from '../api/import-report';
import type { ImportAnswers } from '../api/imports';

export const UNANSWERED_PROBLEM = 'Answer the question about this first';

/** The answers to a `code` question that are not times. */
export const TIME_OFF_ANSWER = 'timeOff';
export const IGNORE_ANSWER = 'ignore';

export type Questionnaire = ReturnType<typeof createQuestionnaire>;

/** Collects the questions that a file raises. Each is listed once, with its answer if it has one. */
export function createQuestionnaire(answers: ImportAnswers) {
  const questionById = new Map<string, ImportQuestion>();

  /** Returns the answer, or undefined when it is missing or invalid. */
  function askQuestion(
    question: Omit<ImportQuestion, 'answer'>,
    isValidAnswer = (answer: string) => question.options.some(({ value }) => value === answer),
  ): string | undefined {
    const givenAnswer = answers[question.id];
    const answer = givenAnswer && isValidAnswer(givenAnswer) ? givenAnswer : undefined;
    if (!questionById.has(question.id))
      questionById.set(question.id, { ...question, answer: answer ?? null });
    return answer;
  }

  return { answers, askQuestion, listQuestions: () => [...questionById.values()] };
}
