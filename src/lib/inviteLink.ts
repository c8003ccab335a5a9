/** The token in a link or a pasted message, also where a mail filter has wrapped the link in its own. */
export function inviteTokenIn(text: string): string | undefined {
  return /invite(?:\/|%2F)([a-z\d-]+)/i.exec(text)?.[1]?.toLowerCase();
}
