import { button, expect, openAs, test, text } from './support/test';

const THURSDAY = '2027-01-14';
const WEDNESDAY = '2027-01-13';
const POLL_MS = 15_000;

const notice = page => page.getByRole('status').getByRole('button').first();

async function listen(page, teacher) {
  await page.clock.install();
  await openAs(page, teacher);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('.lastNotification'))
  );
}

const publish = (editor, title, publishedOn, province = '18') =>
  editor.post('/calls', {
    category: 'sub_list',
    province,
    title,
    summary: 'Resumen',
    publishedOn,
    sourceRef: 'Prueba',
    status: 'published',
  });

test('11. Tuesday/Thursday push', async ({ page, server, teacher, sample }) => {
  const [ana, editor] = [await teacher(), await sample('editora')];
  await publish(editor, 'De antes de entrar', THURSDAY);
  await server.drainJobs();
  await listen(page, ana);
  await expect
    .poll(async () => (await ana.get('/profile')).pushToken)
    .toMatch(/^local-/);

  await publish(editor, 'De un miércoles', WEDNESDAY);
  await publish(editor, 'De otra provincia', THURSDAY, '29');
  const call = await publish(editor, 'Vacantes del jueves', THURSDAY);
  await server.drainJobs();
  await page.clock.fastForward(POLL_MS);
  await expect(notice(page)).toContainText('Vacantes del jueves');
  await expect(button(page, 'De un miércoles')).toBeVisible();

  await notice(page).click();
  await expect(page).toHaveURL(new RegExp(`/calls/${call.id}$`));
  await expect(text(page, 'Martes/jueves')).toBeVisible();
  await expect(notice(page)).toBeHidden();
});
