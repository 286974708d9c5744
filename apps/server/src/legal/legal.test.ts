import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';
import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';

const OPERATOR_NAME = 'Asociación <b>Tiza & Pizarra</b>';
const { guest } = await testServer({
  env: { OPERATOR_NAME, OPERATOR_CONTACT: 'hola@example.test' },
});

it('gives anyone the disclaimer, and who runs this copy', async () => {
  const { body } = await guest.get('/disclaimer');
  expect(body).toMatchObject(DISCLAIMER);
  expect(body.sections[0].paragraphs.join()).toContain(OPERATOR_NAME);
});

it('shows the same words as a public page, with a way to delete an account', async () => {
  const { text, sections } = (await guest.get('/disclaimer')).body;
  const { body: html, headers } = await guest.get('/legal');
  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  const shown = textContent(parseDocument(html));
  for (const words of [text, ...sections.flatMap(each => each.paragraphs)])
    expect(shown).toContain(words);
  for (const { url } of sections.flatMap(each => each.links ?? []))
    expect(html).toContain(`href="${url}"`);
  expect(html).toMatch(/<a href="\/app">[^<]*eliminar mi cuenta/);
});
