import { writeFile } from 'node:fs/promises';

import { DatedRecordTypeSchema, RecordDataByTypeSchema } from '../src/features/records/schemas.ts';
import { createOpenApiDocument } from '../src/http/openapi.ts';
import { resolveServerPath } from '../src/paths.ts';
import { ROUTES } from '../src/routes.ts';

const document = createOpenApiDocument(ROUTES, [RecordDataByTypeSchema, DatedRecordTypeSchema]);
await writeFile(resolveServerPath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
