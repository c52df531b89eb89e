import { expect } from 'vitest';
import type { Reply } from '../../../test/support/client';

/** Checks a refusal's status, its code and, where given, part of what the user reads. Returns the field errors. */
export async function expectRefusal(reply: Promise<Reply>, status: number, code: string, says = '') {
  const answer = await reply;
  expect({ status: answer.status, ...answer.body }).toMatchObject({
    status,
    code,
    message: expect.stringContaining(says),
  });
  return answer.body.fields as Record<string, string> | undefined;
}

/** The statuses of requests sent together, lowest first. */
export async function statusesOf(replies: Promise<Reply>[]) {
  return (await Promise.all(replies)).map(({ status }) => status).sort();
}
