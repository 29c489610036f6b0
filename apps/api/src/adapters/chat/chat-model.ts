import type { z } from 'zod';

export interface ChatRequest<Reply> {
  instructions: string;
  input: string;
  jpeg?: Buffer;
  schemaName: string;
  replySchema: z.ZodType<Reply>;
}

export interface ChatModel {
  /** Rejects on an abort, an error status, a refusal, a truncated reply or a schema mismatch. */
  generateReply<Reply>(request: ChatRequest<Reply>, signal: AbortSignal): Promise<Reply>;
}
