// This file imports nothing, so that Vitest, jest and the benchmarks can all load it.

/** A running server, and the `fetch` to reach it with if not the global one. */
export interface ServerAddress {
  url: string;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

export interface GuestReply {
  attending: boolean;
  /** `key` is a guest's id or `plus-one-N`. Only a plus-one has a `name`. */
  attendees?: { key: string; mealId: string; name?: string }[];
  dietary?: string;
  note?: string;
}

export const FORM_HEADERS = { 'Content-Type': 'application/x-www-form-urlencoded' };

export function encodeReplyForm({
  attending,
  attendees = [],
  dietary = '',
  note = '',
}: GuestReply) {
  const form = new URLSearchParams({ attending: attending ? 'yes' : 'no', dietary, note });
  for (const { key, mealId, name } of attendees) {
    form.append('attendee', key);
    form.append(`meal.${key}`, mealId);
    if (name !== undefined) form.append(`name.${key}`, name);
  }
  return form.toString();
}

/** Posts the reply form without following the redirect: `status` is 303 for a saved reply. */
export async function submitGuestReply(server: ServerAddress, token: string, reply: GuestReply) {
  const response = await (server.fetch ?? fetch)(`${server.url}/r/${token}`, {
    method: 'POST',
    headers: FORM_HEADERS,
    body: encodeReplyForm(reply),
    redirect: 'manual',
  });
  return { status: response.status, html: await response.text() };
}

export async function getReplyPage(server: ServerAddress, token: string) {
  const response = await (server.fetch ?? fetch)(`${server.url}/r/${token}`, {});
  return { status: response.status, html: await response.text() };
}
