import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

import { Problem } from './problem.ts';
import type { Upload } from './route.ts';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const MAX_JSON_DEPTH = 32;
const MAX_FORM_FIELD_COUNT = 10;
const MAX_FORM_FIELD_BYTES = 4096;

/** Reads the request stream into `request.body` and, for an upload, `request.file`. */
type BodyReader = (request: Request, response: Response) => Promise<void>;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

export function createJsonReader(maxBytes = DEFAULT_MAX_BODY_BYTES): BodyReader {
  const parseJson = promisify(express.json({ limit: maxBytes }));
  return async (request, response) => {
    await parseJson(request, response);
    if (exceedsDepth(request.body, MAX_JSON_DEPTH)) {
      throw new Problem(400, 'body_too_deep', `body is nested over ${MAX_JSON_DEPTH} levels deep.`);
    }
  };
}

export function createUploadReader({ field, maxBytes }: Upload): BodyReader {
  const limits = {
    files: 1,
    fileSize: maxBytes,
    fields: MAX_FORM_FIELD_COUNT,
    fieldSize: MAX_FORM_FIELD_BYTES,
  };
  const parseForm = promisify(multer({ limits }).single(field));
  return async (request, response) => {
    try {
      await parseForm(request, response);
    } catch (error) {
      if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
        throw new Problem(413, 'body_too_large', `${field} exceeds ${maxBytes} bytes.`);
      }
      throw new Problem(400, 'invalid_request', `body must be a form with one file, ${field}.`);
    }
    if (!request.file) {
      throw new Problem(400, 'invalid_request', `${field}: a file is required`, {
        errors: [{ field, message: 'a file is required' }],
      });
    }
  };
}
