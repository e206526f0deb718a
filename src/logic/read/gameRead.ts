import { z } from 'zod';

export const readyReadSchema = z.object({
  status: z.literal('ready'),
  text: z.string(),
  factsHash: z.string(),
});

/** The reply of `generateRead`. It is 'pending' while another call is generating the same read. */
export const readResultSchema = z.union([
  readyReadSchema,
  z.object({ status: z.enum(['pending', 'failed']) }),
]);

export type ReadyRead = z.infer<typeof readyReadSchema>;
export type ReadResult = z.infer<typeof readResultSchema>;

/** A read's text has one line for its headline, one for each paragraph, and one for its suggestion. */
export function splitReadText(text: string) {
  const lines = text.split('\n');
  return { headline: lines[0], paragraphs: lines.slice(1, -1), suggestion: lines[lines.length - 1] };
}
