import type Joi from 'joi';

import type { FieldProblems } from './errors';
import type { Shape } from './shape';

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; problems: FieldProblems };

const wordingByErrorType: Record<string, (context: Joi.Context) => string> = {
  'any.problem': ({ problem }) => String(problem),
  'any.required': () => 'Required',
  'any.only': ({ valids }) => `Choose one of: ${String(valids)}`,
  'array.base': () => 'Must be a list',
  'array.max': ({ limit }) => `Send at most ${String(limit)} at once`,
  'boolean.base': () => 'Must be true or false',
  'number.base': () => 'Enter a number',
  'number.integer': () => 'Enter a whole number',
  'number.max': ({ limit }) => `Enter ${String(limit)} or less`,
  'number.min': ({ limit }) => `Enter ${String(limit)} or more`,
  'object.base': () => 'Must be a JSON object',
  'object.unknown': () => 'This field cannot be set here',
  'string.base': () => 'Must be text',
  'string.email': () => 'Enter an email address such as name@example.com',
  'string.empty': () => 'Required',
  'string.guid': () => 'Must be a UUID',
  'string.max': ({ limit }) => `Use at most ${String(limit)} characters`,
};

/** Validates and normalises `input`. Forms and the server share it, so both word problems alike. */
export function validate<Value>(shape: Shape<Value>, input: unknown): ValidationResult<Value> {
  const result = shape.schema.validate(input, { abortEarly: false, errors: { render: false } });
  if (!result.error) return { isValid: true, value: result.value as Value };

  const problems = new Map<string, string>();
  for (const { path, type, context = {} } of result.error.details) {
    const field = path.join('.') || 'body';
    if (!problems.has(field))
      problems.set(field, wordingByErrorType[type]?.(context) ?? 'Not valid');
  }
  return { isValid: false, problems: Object.fromEntries(problems) };
}
