import type { ValueRange } from '@plotling/contract';
import type { ColorName, Tone } from '../../constants/theme';

export interface FactRange {
  axis: ValueRange;
  range: ValueRange;
  /** A limit that is marked on the axis. */
  marker?: number;
  color: ColorName;
  formatValue(value: number): string;
}

/** One row of a care page. */
export interface CareFact {
  /** Unique within its section. */
  key: string;
  image: number;
  tone: Tone;
  label: string;
  value: string;
  detail?: string;
  bar?: FactRange;
  guideId: string;
}

/** Drops the facts that do not apply. */
export function compactFacts(facts: (CareFact | false | undefined)[]): CareFact[] {
  return facts.filter((fact) => typeof fact === 'object');
}

export function joinDetailLines(...lines: (string | undefined)[]): string | undefined {
  return lines.filter(Boolean).join('\n') || undefined;
}
