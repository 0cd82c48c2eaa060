import { load } from 'cheerio';
import type { InjectOptions } from 'fastify';
import { encodeReplyForm, FORM_HEADERS, type GuestReply } from '../../support/guest-client';
import type { TestServer } from '../../support/test-server';

/** Sends a request in process, and parses the response as a browser would. */
export async function requestPage(server: TestServer, request: InjectOptions) {
  const { statusCode, headers, body } = await server.app.inject(request);
  const select = load(body);
  return {
    statusCode,
    headers,
    body,
    getTexts: (selector: string) =>
      select(selector)
        .toArray()
        .map((element) => select(element).text()),
    getAttributes: (selector: string, name: string) =>
      select(selector)
        .toArray()
        .map((element) => select(element).attr(name)),
    /** Returns the body that a browser would submit. */
    serializeForm: () => select('form').serialize(),
  };
}

export function getPage(server: TestServer, url: string, headers: Record<string, string> = {}) {
  return requestPage(server, { url, headers });
}

export function postForm(server: TestServer, url: string, form: GuestReply | string) {
  const payload = typeof form === 'string' ? form : encodeReplyForm(form);
  return requestPage(server, { method: 'POST', url, headers: FORM_HEADERS, payload });
}
