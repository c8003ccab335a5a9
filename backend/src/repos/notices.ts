// Word between server processes, delivered when the transaction commits. NOTIFY ignores row
// security, so each notice names the people it is for.
import type { LiveMessage } from '@porchnote/core/api';
import type { Connection } from '../db/database';

export const NOTICE_CHANNEL = 'porchnote_live';

export type Notice = { to: string[] } & ({ messages: LiveMessage[] } | { endedSessionId: string });

/** With as many recipients as a household can have, this keeps a payload under NOTIFY's 8 kB. */
const MESSAGES_IN_PAYLOAD = 20;

const NOTIFY = `select pg_notify('${NOTICE_CHANNEL}', unnest($1::text[]))`;

function payloadsOf(notice: Notice): string[] {
  if (notice.to.length === 0) return [];
  if (!('messages' in notice)) return [JSON.stringify(notice)];
  const payloads = [];
  for (let start = 0; start < notice.messages.length; start += MESSAGES_IN_PAYLOAD) {
    const messages = notice.messages.slice(start, start + MESSAGES_IN_PAYLOAD);
    payloads.push(JSON.stringify({ to: notice.to, messages }));
  }
  return payloads;
}

export function sendNotices(connection: Connection, notices: Notice[]): void {
  const payloads = notices.flatMap(payloadsOf);
  if (payloads.length > 0) connection.send(NOTIFY, [payloads]);
}

/**
 * For frequent writes. A transaction that notifies holds a cluster-wide lock through its disk flush,
 * so such commits run one at a time. The cost: a crash just after the commit loses the notices, and
 * devices find that change at their next poll.
 */
export function sendNoticesAfterCommit(
  connection: Connection,
  transactionId: string,
  notices: Notice[],
): void {
  const payloads = notices.flatMap(payloadsOf);
  if (payloads.length === 0) return;
  const statement = `${NOTIFY} where pg_xact_status($2) = 'committed'`;
  connection.sendAfterCommit(statement, [payloads, transactionId]);
}

export function accountChanged(to: string[]): Notice {
  return { to, messages: [{ type: 'account.changed' }] };
}
