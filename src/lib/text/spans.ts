/** A stretch of a text, by UTF-16 offsets. `end` is just past it. */
export interface Span {
  start: number;
  end: number;
}

export interface Link extends Span {
  href: string;
}

/** In the order of the text. Where two overlap, the one listed first stays. */
export function withoutOverlaps<S extends Span>(spans: readonly S[]): S[] {
  const kept: S[] = [];
  for (const span of spans) {
    if (kept.every(({ start, end }) => span.end <= start || end <= span.start)) kept.push(span);
  }
  return kept.sort((a, b) => a.start - b.start);
}
