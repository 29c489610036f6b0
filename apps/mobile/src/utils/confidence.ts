const MIN_DISPLAYED_CONFIDENCE = 0.01;
const MAX_DISPLAYED_CONFIDENCE = 0.99;

export function isUnlikely({ confidence }: { confidence: number }): boolean {
  return confidence < MIN_DISPLAYED_CONFIDENCE;
}

/** Never rounds to 0% or 100%, because a photo neither excludes nor proves a match. */
export function formatConfidence(
  confidence: number,
  formatPercent: (fraction: number) => string,
): string {
  if (confidence < MIN_DISPLAYED_CONFIDENCE) return `<${formatPercent(MIN_DISPLAYED_CONFIDENCE)}`;
  return formatPercent(Math.min(confidence, MAX_DISPLAYED_CONFIDENCE));
}
