import { type ReactNode, useState } from 'react';

import { formatDate } from '@/domain/dateFormats';
import type { ImportQuestion } from '@/domain/import/errors';
import type { DateOrder, ImportAnswers, WeightUnit } from '@/domain/import/types';
import { formatNumber } from '@/domain/numbers';

import { Button } from '../Button';
import { type Option, OptionList } from '../OptionList';
import { PageIntro } from '../PageIntro';
import { StackScreen } from '../StackScreen';

const DATE_PATTERN = 'd\u00a0MMMM yyyy';

type ChoiceQuestion = Exclude<ImportQuestion, { kind: 'password' }>;

type Answer = DateOrder | WeightUnit;

interface Props {
  question: ChoiceQuestion;
  onAnswer: (answers: ImportAnswers) => void;
}

function describeQuestion(question: ChoiceQuestion): {
  title: string;
  text: string;
  options: Option<Answer>[];
} {
  if (question.kind === 'dateOrder') {
    return {
      title: `Which date is ${question.text}?`,
      text: 'The dates in this file can be read two ways. Your answer applies to all of them.',
      options: [
        {
          value: 'day-first',
          label: formatDate(question.dates['day-first'], DATE_PATTERN),
          description: 'Day, then month',
        },
        {
          value: 'month-first',
          label: formatDate(question.dates['month-first'], DATE_PATTERN),
          description: 'Month, then day',
        },
      ],
    };
  }
  const weight = formatNumber(question.value, 1);
  return {
    title: 'Kilograms or pounds?',
    text: `The file doesn’t say. Its latest weight is ${weight}, on ${formatDate(question.date, DATE_PATTERN)}.`,
    options: [
      { value: 'kg', label: 'Kilograms', figure: `${weight} kg` },
      { value: 'lb', label: 'Pounds', figure: `${weight} lb` },
    ],
  };
}

export function QuestionStep({ question, onAnswer }: Props): ReactNode {
  const [answer, setAnswer] = useState<Answer>();
  const { title, text, options } = describeQuestion(question);
  const footer = (
    <Button
      label="Continue"
      disabled={!answer}
      onPress={() => onAnswer({ [question.kind]: answer })}
    />
  );
  return (
    <StackScreen title="Import" gap="xl" footer={footer}>
      <PageIntro title={title} text={text} />
      <OptionList options={options} value={answer} onChange={setAnswer} />
    </StackScreen>
  );
}
