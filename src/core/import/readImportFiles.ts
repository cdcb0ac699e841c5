import { sumBy } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates';
import {
  detectFormat,
  type DocumentFormat,
  parseCsvDocument,
  parseJsonDocument,
} from '@/domain/import/documents';
import { ImportError } from '@/domain/import/errors';
import { HistoryBuilder } from '@/domain/import/HistoryBuilder';
import { MAX_BYTES_BY_FORMAT } from '@/domain/import/limits';
import { AppleHealthParser } from '@/domain/import/sources/appleHealth';
import type { ImportAnswers, ParsedImport } from '@/domain/import/types';

import type { PickedFile } from '../services/filePicker';
import { type ByteSource, createFileSource } from './byteSource';
import type { ProgressReporter } from './progressReporter';
import { isZipFile, iterateZipEntries } from './zipEntries';

/** The number of characters by which a document's format is detected. */
const HEAD_LENGTH = 16 * 1024;

/** The part of the progress that reading takes; validation takes the rest. */
const READING_SHARE = 0.9;

const DOCUMENT_NAME = /\.(csv|tsv|txt|json|cluedata|xml)$/i;
const MACOS_METADATA_NAME = /(^|\/)\._/;

interface ImportDocument extends ByteSource {
  format: DocumentFormat;
}

interface ReadOptions {
  today: LocalDate;
  answers: ImportAnswers;
  reportProgress: ProgressReporter;
}

async function listByteSources(
  file: PickedFile,
  { answers, reportProgress }: ReadOptions,
): Promise<ByteSource[]> {
  if (!(await isZipFile(file))) return [createFileSource(file)];
  const sources: ByteSource[] = [];
  for await (const { name, ...source } of iterateZipEntries(file, answers.password)) {
    await reportProgress(0);
    if (DOCUMENT_NAME.test(name) && !MACOS_METADATA_NAME.test(name)) sources.push(source);
  }
  return sources;
}

async function* readText(source: ByteSource): AsyncGenerator<{ text: string; byteCount: number }> {
  const decoder = new TextDecoder();
  for await (const bytes of source.readChunks()) {
    yield { text: decoder.decode(bytes, { stream: true }), byteCount: bytes.length };
  }
}

async function readHead(source: ByteSource): Promise<string> {
  let head = '';
  for await (const { text } of readText(source)) {
    head += text;
    if (head.length >= HEAD_LENGTH) break;
  }
  return head.slice(0, HEAD_LENGTH);
}

/** Detects formats and checks the size limits, reading only the start of each document. */
async function listDocuments(files: PickedFile[], options: ReadOptions): Promise<ImportDocument[]> {
  const documents: ImportDocument[] = [];
  for (const file of files) {
    for (const source of await listByteSources(file, options)) {
      await options.reportProgress(0);
      const format = detectFormat(await readHead(source));
      if (format) documents.push({ ...source, format });
    }
  }
  for (const [format, maxBytes] of Object.entries(MAX_BYTES_BY_FORMAT)) {
    const size = sumBy(documents, (document) => (document.format === format ? document.size : 0));
    if (size > maxBytes)
      throw new ImportError(
        'too_large',
        `${format} size is ${size} bytes; the limit is ${maxBytes}`,
      );
  }
  return documents;
}

async function parseDocument(
  document: ImportDocument,
  history: HistoryBuilder,
  onRead: (byteCount: number) => Promise<void>,
): Promise<void> {
  async function streamText(onText: (text: string) => void): Promise<void> {
    for await (const { text, byteCount } of readText(document)) {
      onText(text);
      await onRead(byteCount);
    }
  }

  if (document.format === 'xml') {
    const parser = new AppleHealthParser(history);
    await streamText((text) => parser.writeText(text));
    parser.close();
    history.sources.add('appleHealth');
  } else {
    const parts: string[] = [];
    await streamText((text) => parts.push(text));
    const parseText = document.format === 'json' ? parseJsonDocument : parseCsvDocument;
    parseText(parts.join(''), history);
  }
}

/**
 * Parses every recognized document among `files` and within the ZIPs among them, and writes nothing.
 * Throws `ImportError`, or `MissingAnswerError` if `answers` lacks one that a file needs.
 */
export async function readImportFiles(
  files: PickedFile[],
  options: ReadOptions,
): Promise<ParsedImport> {
  const { today, answers, reportProgress } = options;
  if (files.every(({ size }) => size === 0)) throw new ImportError('empty', 'the file has 0 bytes');
  const documents = await listDocuments(files, options);
  const history = new HistoryBuilder(today, answers);
  const totalByteCount = sumBy(documents, ({ size }) => size);
  let readByteCount = 0;
  for (const document of documents) {
    await parseDocument(document, history, (byteCount) => {
      readByteCount += byteCount;
      return reportProgress((READING_SHARE * readByteCount) / totalByteCount);
    });
  }
  if (history.sources.size === 0) {
    throw new ImportError(
      'unknown_format',
      'expected an export of Clue, Flo, drip, Apple Health, MyFitnessPal or Ritu',
    );
  }
  return history.build((progress) =>
    reportProgress(READING_SHARE + (1 - READING_SHARE) * progress),
  );
}
