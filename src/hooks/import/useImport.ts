import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { useMember } from '@/core/auth/MemberProvider';
import { applyImportPlan, loadImportPlan } from '@/core/import/importRunner';
import { createProgressReporter, type ProgressReporter } from '@/core/import/progressReporter';
import { readImportFiles } from '@/core/import/readImportFiles';
import type { PickedFile } from '@/core/services/filePicker';
import { useServices } from '@/core/services/ServicesProvider';
import {
  ImportError,
  type ImportErrorCode,
  type ImportQuestion,
  MissingAnswerError,
} from '@/domain/import/errors';
import type { ImportPlan } from '@/domain/import/importPlan';
import type { ImportAnswers } from '@/domain/import/types';

import { useToday } from '../useToday';

export type ImportFailure = ImportErrorCode | 'read_failed' | 'write_failed' | 'stopped';

type ImportState =
  | { step: 'start' }
  | { step: 'picking' }
  | { step: 'reading' }
  | { step: 'question'; question: ImportQuestion; files: PickedFile[]; answers: ImportAnswers }
  | { step: 'preview'; plan: ImportPlan }
  | { step: 'importing' }
  | { step: 'done'; plan: ImportPlan }
  | { step: 'failed'; failure: ImportFailure };

interface ImportFlow {
  state: ImportState;
  /** Of reading or importing, from 0 to 1. */
  progress: number;
  pickFiles: () => Promise<void>;
  answerQuestion: (answers: ImportAnswers) => Promise<void>;
  confirmImport: (restoresSettings: boolean) => Promise<void>;
  /** Stops the running task, or leaves the current step. */
  cancelStep: () => void;
}

/** The steps of an import. Nothing is written before `confirmImport`. */
export function useImport(): ImportFlow {
  const { filePicker } = useServices();
  const { records } = useMember();
  const today = useToday();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      filePicker.deletePickedFiles();
    },
    [filePicker],
  );

  /** Moves to the state that `task` resolves to, unless it was cancelled. */
  async function runTask(
    task: (reportProgress: ProgressReporter) => Promise<ImportState>,
    fallback: ImportFailure,
  ): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    const nextState = await task(createProgressReporter(controller.signal, setProgress)).catch(
      (error: unknown): ImportState => ({
        step: 'failed',
        failure: error instanceof ImportError ? error.code : fallback,
      }),
    );
    if (controller.signal.aborted) return;
    setState(nextState);
    // After a question, the files are read again with the answer.
    if (nextState.step !== 'question') filePicker.deletePickedFiles();
  }

  function readFiles(
    files: PickedFile[],
    answers: ImportAnswers,
    reportProgress: ProgressReporter,
  ): Promise<ImportState> {
    setState({ step: 'reading' });
    return readImportFiles(files, { today, answers, reportProgress }).then(
      async (parsed) => ({ step: 'preview', plan: await loadImportPlan(records, parsed, today) }),
      (error: unknown) => {
        if (!(error instanceof MissingAnswerError)) throw error;
        return { step: 'question', question: error.question, files, answers };
      },
    );
  }

  function pickFiles(): Promise<void> {
    setState({ step: 'picking' });
    return runTask(async (reportProgress) => {
      const files = await filePicker.pickFiles();
      return files.length > 0 ? readFiles(files, {}, reportProgress) : { step: 'start' };
    }, 'read_failed');
  }

  async function answerQuestion(answers: ImportAnswers): Promise<void> {
    if (state.step !== 'question') return;
    await runTask(
      (reportProgress) => readFiles(state.files, { ...state.answers, ...answers }, reportProgress),
      'read_failed',
    );
  }

  async function confirmImport(restoresSettings: boolean): Promise<void> {
    if (state.step !== 'preview') return;
    setState({ step: 'importing' });
    await runTask(async (reportProgress) => {
      await applyImportPlan(records, state.plan, { restoresSettings, reportProgress });
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      return { step: 'done', plan: state.plan };
    }, 'write_failed');
  }

  function cancelStep(): void {
    controllerRef.current?.abort();
    filePicker.deletePickedFiles();
    setState(
      state.step === 'importing' ? { step: 'failed', failure: 'stopped' } : { step: 'start' },
    );
  }

  return { state, progress, pickFiles, answerQuestion, confirmImport, cancelStep };
}
