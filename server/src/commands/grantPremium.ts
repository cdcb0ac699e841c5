import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { loadDatabaseUrl } from '../config.ts';
import { runWithConnection } from '../db/connection.ts';
import { EmailSchema } from '../features/auth/schemas.ts';
import { users } from '../features/auth/tables.ts';
import { grantPremium } from '../features/billing/entitlements.ts';
import { LocalDateSchema } from '../http/fields.ts';
import { runCommand } from './runCommand.ts';

const USAGE = 'Usage: premium:grant <e-mail address or user id> <last day, YYYY-MM-DD>';

const ArgumentsSchema = z.tuple([z.union([z.uuid(), EmailSchema]), LocalDateSchema]);

await runCommand('Grant', async () => {
  const { data: commandArguments } = ArgumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments) throw new Error(USAGE);
  const [member, lastDate] = commandArguments;
  const expiresAt = new Date(`${lastDate}T23:59:59.999Z`);

  await runWithConnection(loadDatabaseUrl(process.env), async (database) => {
    const column = member.includes('@') ? users.email : users.userId;
    const [user] = await database.select().from(users).where(eq(column, member));
    if (!user) throw new Error(`No account matches ${member}.`);
    await grantPremium(database, user.userId, expiresAt, new Date());
  });
  process.stdout.write(`The Premium grant of ${member} ends at ${expiresAt.toISOString()}.\n`);
});
