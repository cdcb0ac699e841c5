import { randomUUID } from 'node:crypto';

import type { ConfirmedItem } from '../src/features/photos/schemas.ts';
import type { TestMember } from './testServer.ts';

export function postPhoto(member: TestMember, photo: Buffer, id: string = randomUUID()) {
  return member.api
    .post('/food/photo')
    .field({ id, timeZone: 'Asia/Kolkata' })
    .attach('photo', photo, 'meal.jpg');
}

export function putItems(member: TestMember, id: string, items: ConfirmedItem[]) {
  return member.api.put(`/food/photo/${id}/items`).send({ items });
}

/** Scans `photo`, confirms it as `items`, and returns the scan's id. */
export async function confirmMeal(member: TestMember, photo: Buffer, items: ConfirmedItem[]) {
  const id = randomUUID();
  await postPhoto(member, photo, id).expect(200);
  await putItems(member, id, items).expect(204);
  return id;
}
