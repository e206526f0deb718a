import { z } from 'zod';
import type { TextGenerator } from './textGenerator';

const DEFAULT_TIMEOUT_MS = 25_000;
const MAX_TOKEN_COUNT = 600;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const INSTRUCTIONS = [
  "You write a short review of an amateur footballer's game, as a friendly coach would, in British English.",
  'The user message is JSON. `highlights` lists the facts, the most notable first.',
  "A `baseline` is the player's usual game or their last game. A sprintCount baseline is scaled to the same playing time.",
  'Reply with plain lines, with no Markdown and no labels:',
  'a headline of at most eight words about the first highlight;',
  'then one line for each highlight, of one or two sentences, addressed to the player as "you";',
  'then one line with one thing to try in the next game, about the highlight at `suggestionIndex`.',
  'Use only numbers that are in the facts, in digits, with their units unchanged. Never calculate or spell out a number.',
  'Say nothing about goals, results, opponents, health, medicine or injury.',
].join('\n');

const completionSchema = z.object({
  choices: z
    .array(z.object({ message: z.object({ content: z.string() }), finish_reason: z.string().nullish() }))
    .min(1),
});

export interface HttpGeneratorSettings {
  /** The full address of a chat-completions endpoint. */
  endpointUrl: string;
  model: string;
  apiKey: string;
  timeoutMs?: number;
}

export function createHttpGenerator(settings: HttpGeneratorSettings): TextGenerator {
  const { endpointUrl, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = settings;
  const { protocol, hostname } = new URL(endpointUrl);
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new Error(`endpointUrl must use https:, received ${protocol}`);
  }

  return {
    async generateText(facts) {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${apiKey}` },
        body: JSON.stringify({
          model,
          max_tokens: MAX_TOKEN_COUNT,
          messages: [
            { role: 'system', content: INSTRUCTIONS },
            { role: 'user', content: JSON.stringify(facts) },
          ],
        }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`The endpoint replied with status ${response.status}.`);
      const [choice] = completionSchema.parse(await response.json()).choices;
      if (choice.finish_reason === 'length') {
        throw new Error(`The completion was truncated at ${MAX_TOKEN_COUNT} tokens.`);
      }
      return choice.message.content;
    },
  };
}
