export interface Measurement {
  name: string;
  /** From 0 to 100 when `unit` is `percent`. */
  value: number;
  unit: 'percent' | 'count';
  target?: { comparison: 'atLeast' | 'atMost'; value: number };
}

export type EvaluationSuite = (dataDirectory: string) => Promise<Measurement[]>;
