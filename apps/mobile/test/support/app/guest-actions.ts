import { submitReplyForm } from '../../../dev/samples/sample-replies';
import type { SampleReply } from '../../../dev/samples/sample-wedding';
import { readEvent, readHousehold } from './stored-data';
import { SERVER, type TestPhone } from './test-phone';

export async function readLink(phone: TestPhone, label: string) {
  return `${SERVER.url}/r/${(await readHousehold(phone, label)).linkToken}`;
}

/** Returns the HTML that a guest gets at `link`. */
export async function fetchPage(link: string) {
  return (await SERVER.fetch(link)).text();
}

/** Submits the reply page of the household with `label`. The phone learns of it by syncing. */
export async function replyAsGuest(phone: TestPhone, label: string, reply: SampleReply) {
  const { meals } = await readEvent(phone);
  const context = { ...(await readHousehold(phone, label)), meals, previousReply: null };
  await submitReplyForm(SERVER.fetch, await readLink(phone, label), reply, context);
}
