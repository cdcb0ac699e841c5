import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { SMTP_PORT } from './environment';

/** A local SMTP server that keeps the sign-in code of each message it receives. */
export async function startMailbox() {
  const codes: string[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acknowledge) {
      codes.push(/^Subject: (\d{6})/m.exec(await text(stream))![1]);
      acknowledge();
    },
  });
  await once(server.listen(SMTP_PORT, '127.0.0.1'), 'listening');
  return { codes, close: () => server.close() };
}
