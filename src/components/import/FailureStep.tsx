import type { ComponentProps, ReactNode } from 'react';

import {
  BYTES_PER_MEGABYTE,
  MAX_BYTES_BY_FORMAT,
  MAX_ZIP_ENTRY_COUNT,
} from '@/domain/import/limits';
import { formatNumber } from '@/domain/numbers';
import type { ImportFailure } from '@/hooks/import/useImport';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { StackScreen } from '../StackScreen';

function formatLimit(format: keyof typeof MAX_BYTES_BY_FORMAT): string {
  return `${formatNumber(MAX_BYTES_BY_FORMAT[format] / BYTES_PER_MEGABYTE)} MB`;
}

const CONTENT: Record<ImportFailure, ComponentProps<typeof EmptyState>> = {
  unsupported_compression: {
    icon: 'archive',
    title: 'Ritu can’t unpack this ZIP',
    message:
      'It uses an unusual kind of compression. Unzip it in Files or an unzip app, then choose the files inside.',
  },
  unknown_format: {
    icon: 'help-circle',
    title: 'Ritu doesn’t know this file',
    message:
      'Choose an export from Clue, Flo, drip, Apple Health, MyFitnessPal or Ritu. If you turned it into a spreadsheet, save that as CSV UTF-8 first.',
  },
  newer_version: {
    icon: 'arrow-up-circle',
    title: 'This export is from a newer Ritu',
    message: 'Update the app, then choose the file again.',
  },
  too_large: {
    icon: 'expand',
    title: 'This file is too large',
    message: `Ritu reads up to ${formatLimit('xml')} from Apple Health, ${formatLimit('json')} of JSON, ${formatLimit('csv')} of CSV and ${formatNumber(MAX_ZIP_ENTRY_COUNT)} files in a ZIP. Try exporting a shorter stretch of time.`,
  },
  damaged: {
    icon: 'warning',
    title: 'This file is incomplete or damaged',
    message:
      'The download may have been cut short, or the file was edited. Export it again and choose the new one. Nothing was added.',
  },
  empty: {
    icon: 'document',
    title: 'This file is empty',
    message:
      'The export or the download may not have finished. Try it again and choose the new file.',
  },
  read_failed: {
    icon: 'cloud-offline',
    title: 'Ritu couldn’t open this file',
    message:
      'If it’s in the cloud, download it to your phone first, and check that you have some free space.',
  },
  write_failed: {
    icon: 'alert-circle',
    tone: 'error',
    title: 'The import didn’t finish',
    message:
      'Free up some space on your phone, then choose the same file again. Nothing will be added twice.',
  },
  stopped: {
    icon: 'pause',
    title: 'Import stopped',
    message: 'What was added so far is saved. Choose the same file again to bring in the rest.',
  },
};

interface Props {
  failure: ImportFailure;
  onPickFiles: () => void;
  onRestart: () => void;
}

export function FailureStep({ failure, onPickFiles, onRestart }: Props): ReactNode {
  const footer = (
    <>
      <Button label="Choose file" icon="folder-open" onPress={onPickFiles} />
      <Button variant="secondary" label="See how to export" onPress={onRestart} />
    </>
  );
  return (
    <StackScreen title="Import" footer={footer}>
      <EmptyState {...CONTENT[failure]} />
    </StackScreen>
  );
}
