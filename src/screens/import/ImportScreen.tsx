import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DoneStep } from '@/components/import/DoneStep';
import { FailureStep } from '@/components/import/FailureStep';
import { PasswordStep } from '@/components/import/PasswordStep';
import { PreviewStep } from '@/components/import/PreviewStep';
import { ProgressStep } from '@/components/import/ProgressStep';
import { QuestionStep } from '@/components/import/QuestionStep';
import { StartStep } from '@/components/import/StartStep';
import { useImport } from '@/hooks/import/useImport';

/** Going back from these steps cancels the step and stays on the screen. */
const CANCELLABLE_STEPS = ['reading', 'question', 'preview', 'importing'];

export function ImportScreen(): ReactNode {
  const { state, progress, pickFiles, answerQuestion, confirmImport, cancelStep } = useImport();
  usePreventRemove(CANCELLABLE_STEPS.includes(state.step), cancelStep);

  switch (state.step) {
    case 'start':
    case 'picking':
      return <StartStep isPicking={state.step === 'picking'} onPickFiles={pickFiles} />;
    case 'reading':
    case 'importing':
      return <ProgressStep task={state.step} progress={progress} onCancel={cancelStep} />;
    case 'question':
      if (state.question.kind === 'password') {
        return <PasswordStep rejectedPassword={state.answers.password} onAnswer={answerQuestion} />;
      }
      return (
        <QuestionStep
          key={state.question.kind}
          question={state.question}
          onAnswer={answerQuestion}
        />
      );
    case 'preview':
      return <PreviewStep plan={state.plan} onConfirm={confirmImport} onPickFiles={pickFiles} />;
    case 'done':
      return <DoneStep plan={state.plan} onRestart={cancelStep} />;
    case 'failed':
      return <FailureStep failure={state.failure} onPickFiles={pickFiles} onRestart={cancelStep} />;
  }
}
