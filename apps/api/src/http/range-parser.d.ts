declare module 'range-parser' {
  /** Returns -1 for an unsatisfiable header and -2 for a malformed one. */
  export default function parseRange(
    size: number,
    header: string,
  ): ({ start: number; end: number }[] & { type: string }) | -1 | -2;
}
