// What an op means to the person who made it.
import type { Op } from '@porchnote/core/api';
import { BRIEFING_TEXTS } from '@porchnote/core/model';

const TYPED_FIELDS = [
  ...['title', 'name', 'description', 'body', 'text', 'relation', 'phone', 'address'],
  ...['allergies', 'allergyPlan', 'conditions', 'helps', 'whereabouts', ...BRIEFING_TEXTS],
];

/** Made by looking at the screen, so it is never shown as unsent work. */
export function isReadMark({ table, op }: Op): boolean {
  return table === 'notes' && op === 'see';
}

/** Whether the person would notice that this op was refused. */
export function wouldBeMissed(op: Op, status: number): boolean {
  if (isReadMark(op)) return false;
  const mootOnceGone = op.op === 'delete' || op.table === 'mutes' || op.table === 'reactions';
  return !(status === 404 && mootOnceGone);
}

export function payloadText(payload: unknown, field: string): string | undefined {
  const value = (payload as Record<string, unknown> | null)?.[field];
  return typeof value === 'string' && value.trim() ? value : undefined;
}

/** All that the person typed into an op, or an empty string. */
export function typedText({ payload }: Op): string {
  const steps = (payload as { steps?: unknown } | null)?.steps;
  return [
    ...TYPED_FIELDS.map((field) => payloadText(payload, field)),
    ...(Array.isArray(steps) ? steps.map((step) => payloadText(step, 'text')) : []),
  ]
    .filter(Boolean)
    .join('\n\n');
}
