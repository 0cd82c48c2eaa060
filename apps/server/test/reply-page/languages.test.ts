import { afterAll, beforeAll, expect, test } from 'vitest';
import { ATTENDING_REPLY } from '../support/records';
import { startTestServer, type TestServer } from '../support/test-server';
import { createGuests, publishInvitation } from './support/invitations';
import { getPage, postForm } from './support/pages';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each([
  ['de', 'de'],
  ['de-CH', 'de'],
  ['FR-ca,en;q=0.8', 'fr'],
  ['en;q=0.5,nl;q=0.9', 'nl'],
  ['pt-BR,pt;q=0.9,es;q=0.8', 'es'],
  ['ja', 'en'],
  ['*', 'en'],
  [';;,=', 'en'],
])('Accept-Language "%s" selects %s', async (acceptLanguage, expectedCode) => {
  const page = await getPage(server, '/r/invalid', { 'accept-language': acceptLanguage });

  expect(page.getAttributes('html', 'lang')).toEqual([expectedCode]);
});

test('?lang= overrides Accept-Language', async () => {
  const page = await getPage(server, '/r/invalid?lang=it', { 'accept-language': 'de' });

  expect(page.getTexts('h1')).toEqual(['Questo link non è più valido']);
});

test('an unknown ?lang= is ignored', async () => {
  const page = await getPage(server, '/r/invalid?lang=xx', { 'accept-language': 'de' });

  expect(page.getAttributes('html', 'lang')).toEqual(['de']);
});

test.each([
  ['en', 'Saturday 13 September 2025'],
  ['de', 'Samstag, 13. September 2025'],
  ['fr', 'samedi 13 septembre 2025'],
  ['es', 'sábado, 13 de septiembre de 2025'],
  ['it', 'sabato 13 settembre 2025'],
  ['nl', 'zaterdag 13 september 2025'],
])('the date in %s reads "%s"', async (code, expectedDate) => {
  const { path } = await publishInvitation(server);

  const page = await getPage(server, `${path}?lang=${code}`);

  expect(page.getTexts('.event-date')).toEqual([expectedDate]);
});

test.each([
  ['fr', '2025-08-01', 'Merci de répondre d’ici le 1er août 2025'],
  ['it', '2025-08-01', 'È gradita conferma entro il 1º agosto 2025'],
  ['it', '2025-08-11', 'È gradita conferma entro l’11 agosto 2025'],
])('the reply-by date in %s follows the grammar of %s', async (code, replyByDate, expectedHint) => {
  const { path } = await publishInvitation(server, { event: { replyByDate } });

  const page = await getPage(server, `${path}?lang=${code}`);

  expect(page.getTexts('#attending-hint')).toEqual([expectedHint]);
});

test('the Spanish conjunction follows the last name', async () => {
  const guests = createGuests(['Ana', 'Luis', 'Inés']);
  const { path } = await publishInvitation(server, { invite: { guests } });

  const page = await getPage(server, `${path}?lang=es`);

  expect(page.getTexts('.guest-names')).toEqual(['Ana, Luis e Inés']);
});

test('the form submits with ?lang=', async () => {
  const { path } = await publishInvitation(server);

  const page = await getPage(server, `${path}?lang=nl`);

  expect(page.getAttributes('form', 'action')).toEqual([`${path}?lang=nl`]);
});

test('the redirect after a reply keeps ?lang=', async () => {
  const { path } = await publishInvitation(server);

  const page = await postForm(server, `${path}?lang=nl`, ATTENDING_REPLY);

  expect(page.headers.location).toBe(`${path}?lang=nl`);
});

test('the links of a saved reply keep ?lang=', async () => {
  const { path } = await publishInvitation(server, { reply: ATTENDING_REPLY });

  const page = await getPage(server, `${path}?lang=nl`);

  expect(page.getAttributes('a:not([lang])', 'href')).toEqual([
    `${path}/calendar.ics?lang=nl`,
    `${path}?edit=1&lang=nl#reply`,
    `${path}/privacy?lang=nl`,
  ]);
});

test('a language link keeps the edit form open', async () => {
  const { path } = await publishInvitation(server, { reply: ATTENDING_REPLY });

  const page = await getPage(server, `${path}?edit=1`);

  expect(page.getAttributes('a[lang=de]', 'href')).toEqual(['?edit=1&lang=de']);
});

test('validation errors are translated', async () => {
  const { path } = await publishInvitation(server);

  const page = await postForm(server, `${path}?lang=de`, '');

  expect(page.getTexts('.field-error')).toEqual(['Bitte sag zu oder ab']);
});
