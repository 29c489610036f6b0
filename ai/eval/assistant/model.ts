import { languageSchema, LIMITS, type Language } from '@plotling/contract';
import { createChatCompletionsClient } from '../../../apps/api/src/adapters/chat/chat-completions-client';
import type { ChatModel } from '../../../apps/api/src/adapters/chat/chat-model';
import { findReply } from '../../../apps/api/src/features/garden/assistant/answerer/find-reply';
import {
  mergeModelAnswer,
  presentReply,
} from '../../../apps/api/src/features/garden/assistant/answer.rules';
import { findViolations } from '../../../apps/api/src/features/garden/assistant/checker/check-answer';
import { buildPrompt } from '../../../apps/api/src/features/garden/assistant/prompt';
import { createSampleContext } from '../../../test/support/garden-snapshot';
import questionsByLanguage from './model-questions.json' with { type: 'json' };
import type { Measurement } from '../measurement';
import { measureRate } from '../report';

const OUTCOME_NAMES = {
  checked: 'passed beside the built-in answer',
  general: 'passed as general advice',
  replaced: 'replaced by the built-in answer',
  unanswered: 'rejected, without a built-in answer',
  clarify: 'answered with a question',
  failed: 'failed: timeout, refusal or unusable reply',
};

interface QuestionResult {
  outcome: keyof typeof OUTCOME_NAMES;
  reason: string;
}

/** Asks the model at `CHAT_URL` through the production prompt, client and checker. */
export async function evaluateAssistant(): Promise<Measurement[]> {
  const { CHAT_URL: url, CHAT_MODEL: modelName } = process.env;
  if (!url) {
    console.log('  Skipped: CHAT_URL is not set.');
    return [];
  }

  const model = createChatCompletionsClient(url, {
    model: modelName,
    apiKey: process.env.CHAT_API_KEY,
  });
  const outcomes: string[] = [];
  const startTime = performance.now();
  for (const [language, questions] of Object.entries(questionsByLanguage)) {
    for (const question of questions) {
      const { outcome, reason } = await askQuestion(
        model,
        question,
        languageSchema.parse(language),
      );
      if (reason) console.log(`  ${outcome} (${reason}): ${question}`);
      outcomes.push(outcome);
    }
  }

  const meanDurationMs = Math.round((performance.now() - startTime) / outcomes.length);
  return [
    ...Object.entries(OUTCOME_NAMES).map(([key, name]) =>
      measureRate(
        name,
        outcomes.map((outcome) => outcome === key),
      ),
    ),
    { name: 'mean milliseconds per question', value: meanDurationMs, unit: 'count' },
  ];
}

async function askQuestion(
  model: ChatModel,
  question: string,
  language: Language,
): Promise<QuestionResult> {
  const context = createSampleContext(question, { language });
  const reply = findReply(context);
  const request = buildPrompt(context, reply, []);
  const [result] = await Promise.allSettled([
    model.generateReply(request, AbortSignal.timeout(LIMITS.requestTimeoutMs)),
  ]);
  if (result.status === 'rejected') return { outcome: 'failed', reason: String(result.reason) };
  if (result.value.refusal) return { outcome: 'failed', reason: 'refusal' };
  return {
    outcome: mergeModelAnswer(presentReply(reply, context), result.value, context).verdict,
    reason: findViolations(result.value, context).join(', '),
  };
}
