import { useServices } from '@/data/services';
import { Choice, toOptions } from '@/ui/choice';
import { FieldFrame } from '@/ui/form/field';
import { Input } from '@/ui/form/input';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { ImportQuestion } from '@scheduling/domain/api/import-report';
import { IGNORE_ANSWER, TIME_OFF_ANSWER } from '@scheduling/domain/imports/questions';

import { OptionPicker } from './option-picker';

const MAX_OPTIONS_IN_VIEW = 4;
const TIME_SEPARATOR = '–';

/** Choosing "A shift" starts an answer whose times are still empty. */
const codeOptions = toOptions<string>({
  [TIME_SEPARATOR]: 'A shift',
  [TIME_OFF_ANSWER]: 'Time off',
  [IGNORE_ANSWER]: 'Nothing',
});

export function describeAnswer({ type, options, answer }: ImportQuestion): string {
  return (
    (type === 'code' ? codeOptions : options).find(({ value }) => value === answer)?.label ??
    answer ??
    ''
  );
}

interface AnswerProps {
  question: ImportQuestion;
  value: string;
  onChange: (answer: string) => void;
}

export function QuestionField({ problem, ...props }: AnswerProps & { problem?: string }) {
  return (
    <FieldFrame label={props.question.text} problem={problem}>
      <AnswerInput {...props} />
    </FieldFrame>
  );
}

function AnswerInput({ question, ...answer }: AnswerProps) {
  const { type, text, options } = question;
  if (type === 'code') return <CodeInput question={question} {...answer} />;
  if (type === 'text')
    return <Input label={text} value={answer.value} onChangeText={answer.onChange} />;
  const Picker = options.length > MAX_OPTIONS_IN_VIEW ? OptionPicker : Choice<string>;
  return <Picker label={text} options={options} {...answer} />;
}

function CodeInput({ question, value, onChange }: AnswerProps) {
  const { TimePicker } = useServices();
  const code = question.id.slice('code:'.length);
  const isShift = value.includes(TIME_SEPARATOR);
  const [startTime = '', endTime = ''] = value.split(TIME_SEPARATOR);

  return (
    <Column gap="sm">
      <Choice
        label={question.text}
        options={codeOptions}
        value={isShift ? TIME_SEPARATOR : value}
        onChange={(choice) => onChange(isShift && choice === TIME_SEPARATOR ? value : choice)}
      />
      {isShift && (
        <Row>
          <Column fill>
            <TimePicker
              label={`Start of ${code}`}
              value={startTime}
              onChange={(time) => onChange(time + TIME_SEPARATOR + endTime)}
            />
          </Column>
          <Text color="muted">to</Text>
          <Column fill>
            <TimePicker
              label={`End of ${code}`}
              value={endTime}
              onChange={(time) => onChange(startTime + TIME_SEPARATOR + time)}
            />
          </Column>
        </Row>
      )}
    </Column>
  );
}
