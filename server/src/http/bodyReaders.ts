import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

import { checkJsonLimits } from './jsonLimits.ts';
import { Problem } from './problem.ts';
import type { Upload } from './route.ts';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const MAX_FORM_FIELD_COUNT = 10;
const MAX_FORM_FIELD_BYTES = 4096;

/** Reads the request stream into `request.body` and, for an upload, `request.file`. */
type BodyReader = (request: Request, response: Response) => Promise<void>;

function createNotJsonProblem(): Problem {
  const detail = 'body must be valid JSON in UTF-8, with Content-Type: application/json.';
  return new Problem(400, 'invalid_request', detail);
}

export function createJsonReader(maxBytes = DEFAULT_MAX_BODY_BYTES): BodyReader {
  const parseJson = promisify(
    express.json({
      limit: maxBytes,
      verify(_request, _response, json, encoding) {
        if (encoding !== 'utf-8') throw createNotJsonProblem();
        checkJsonLimits(json);
      },
    }),
  );
  return async (request, response) => {
    try {
      await parseJson(request, response);
    } catch (error) {
      if (error instanceof Problem) throw error;
      if (error instanceof Error && 'type' in error && error.type === 'entity.too.large') {
        throw new Problem(413, 'body_too_large', `body exceeds ${maxBytes} bytes.`);
      }
      throw createNotJsonProblem();
    }
    if (request.body === undefined) throw createNotJsonProblem();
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
      const detail =
        `body must be a form with one file, ${field}, and at most ${MAX_FORM_FIELD_COUNT} ` +
        `fields of ${MAX_FORM_FIELD_BYTES} bytes.`;
      throw new Problem(400, 'invalid_request', detail);
    }
    if (!request.file) {
      throw new Problem(400, 'invalid_request', `${field}: is required`, {
        errors: [{ field, message: 'is required' }],
      });
    }
  };
}
