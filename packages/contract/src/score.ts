export const POINTS_BY_ACTION = { task: 5, plant: 10, diagnosis: 15, post: 3 } as const;
export type ScoredAction = keyof typeof POINTS_BY_ACTION;
export const SCORED_ACTIONS = Object.keys(POINTS_BY_ACTION) as ScoredAction[];

export const DAILY_POINT_CAP = 100;
