import { z } from 'zod';

import { IdSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { PhotoConfirmationSchema, PhotoScanSchema, ScanRequestSchema } from './schemas.ts';
import { confirmPhotoItems, scanPhoto } from './service.ts';

const MAX_PHOTO_BYTES = 10_000_000;

export const photoRoutes = [
  defineRoute({
    operationId: 'scanPhoto',
    summary: 'Recognize the foods in a JPEG, PNG or WebP photo of at most 10 MB and 50 megapixels',
    method: 'post',
    path: '/food/photo',
    access: 'member',
    upload: { field: 'photo', maxBytes: MAX_PHOTO_BYTES },
    body: ScanRequestSchema,
    response: PhotoScanSchema,
    problems: [402, 415, 422, 503],
    handle: ({ body, file, userId }, dependencies) => scanPhoto(dependencies, userId, body, file),
  }),

  defineRoute({
    operationId: 'confirmPhotoItems',
    summary: 'Remember the foods and grams of a scanned photo, or forget it if `items` is empty',
    method: 'put',
    path: '/food/photo/{id}/items',
    access: 'member',
    params: z.object({ id: IdSchema }),
    body: PhotoConfirmationSchema,
    response: null,
    problems: [404],
    handle: ({ params, body, userId }, dependencies) =>
      confirmPhotoItems(dependencies, userId, params.id, body.items),
  }),
];
