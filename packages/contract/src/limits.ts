export const LIMITS = {
  photoBytes: 20 * 1024 * 1024,
  photoPixels: 50_000_000,
  photoLongEdgePx: 1024,
  jsonBodyBytes: 256 * 1024,
  plantsPerGarden: 2000,
  plantsPerBatch: 200,
  tasksPerBatch: 5000,
  nameLength: 60,
  speciesNameLength: 100,
  taskTitleLength: 120,
  pendingReminders: 64,
  requestTimeoutMs: 30_000,
} as const;
