import { closeLetter, queueMail, takeDueLetter, type MailJob } from '../repos/mailQueue';
import type { Deps } from '../services/deps';
import { wordLetter } from '../services/mail/letters';

export async function deliverMail(deps: Deps, job: MailJob): Promise<void> {
  const mail = await ('sealed' in job
    ? deps.secrets.unseal(job.sealed)
    : wordLetter(deps, deps.db, job.letter));
  if (mail) await deps.mailer.send(mail);
}

/** Queues each letter whose wait is over, if it is still wanted. */
export async function releaseLetters(deps: Deps): Promise<void> {
  for (let found = true; found;) {
    found = await deps.db.transaction(async (connection) => {
      const due = await takeDueLetter(connection, deps.clock.now());
      if (!due) return false;
      const isWanted = Boolean(await wordLetter(deps, connection, due.letter));
      if (isWanted) queueMail(connection, { letter: due.letter });
      await closeLetter(connection, due.id, isWanted);
      return true;
    });
  }
}
