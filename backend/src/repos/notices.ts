// Word between server processes, delivered when the transaction commits. NOTIFY ignores row
// security, so each notice names the people it is for.
import type { LiveMessage } from '@porchnote/core/api';
import type { Connection } from '../db/database';

export const NOTICE_CHANNEL = 'porchnote_live';

export type Notice = { to: string[] } & ({ messages: LiveMessage[] } | { endedSessionId: string });

/** With as many recipients as a household can have, this keeps a payload under NOTIFY's 8 kB. */
const MESSAGES_IN_PAYLOAD = 20;

function payloadsOf(notice: Notice): string[] {
  if (!('messages' in notice)) return [JSON.stringify(notice)];
  const payloads = [];
  for (let start = 0; start < notice.messages.length; start += MESSAGES_IN_PAYLOAD) {
    const messages = notice.messages.slice(start, start + MESSAGES_IN_PAYLOAD);
    payloads.push(JSON.stringify({ to: notice.to, messages }));
  }
  return payloads;
}

export function sendNotices(connection: Connection, notices: Notice[]): void {
  const payloads = notices.filter(({ to }) => to.length > 0).flatMap(payloadsOf);
  if (payloads.length === 0) return;
  connection.send(`select pg_notify('${NOTICE_CHANNEL}', unnest($1::text[]))`, [payloads]);
}

export function accountChanged(to: string[]): Notice {
  return { to, messages: [{ type: 'account.changed' }] };
}
