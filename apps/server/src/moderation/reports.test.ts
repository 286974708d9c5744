import { describe, expect, it } from 'vitest';
import { threadBetween, twoTalking } from '../messages/testing/talk';
import { enforceLimit } from '../platform/limits';
import { PASSWORD, testServer, type TestTeacher } from '../testing/harness';
import { REPORTS } from './limits';

const server = await testServer();
const editor = await server.teacher({ editor: true });

const report = (who: TestTeacher, targetId: string, reason = 'Insultos') =>
  who.post('/reports', { targetType: 'message', targetId, reason });

const decide = (id: string, status: string) =>
  editor.patch(`/reports/${id}`, { status });

const shelved = async (status: string, id: string) =>
  (await editor.getAll(`/reports?status=${status}&limit=2`)).find(
    each => each.id === id
  );

async function reportedMessage() {
  const talk = await twoTalking(server);
  await talk.say(talk.blas, 'Algo privado');
  const { body: message } = await talk.say(talk.blas, 'Una grosería');
  const filed = await report(talk.ana, message.id);
  expect(filed.status).toBe(201);
  return { ...talk, message, reportId: filed.body.id };
}

it('shows editors the reported message alone, and not who reported it', async () => {
  const { ana, reportId } = await reportedMessage();
  const shown = await shelved('open', reportId);
  expect(shown).toMatchObject({
    snapshot: 'Una grosería',
    reason: 'Insultos',
    author: { name: 'Blas', reportCount: 1 },
  });
  expect(JSON.stringify(shown)).not.toMatch(RegExp(`privado|Ana|@|${ana.uid}`));
});

it('keeps reports from everyone else', async () => {
  const { ana, reportId } = await reportedMessage();
  expect((await ana.get('/reports')).status).toBe(403);
  const verdict = { status: 'suspended' };
  expect((await ana.patch(`/reports/${reportId}`, verdict)).status).toBe(403);
});

it('tells editors once about a run of reports', async () => {
  const newEditor = await server.teacher({ editor: true });
  await reportedMessage();
  await reportedMessage();
  expect(await newEditor.getAll('/notifications')).toMatchObject([
    { kind: 'report' },
  ]);
});

describe('reporting', () => {
  it("takes only the other member's message, with a reason", async () => {
    const { ana, blas, message } = await reportedMessage();
    expect((await report(editor, message.id)).status).toBe(404);
    expect((await report(blas, message.id)).status).toBe(400);
    expect((await report(ana, message.id, ' ')).body.field).toBe('reason');
  });

  it('adds nothing while the same report is open', async () => {
    const { ana, message, reportId } = await reportedMessage();
    expect(await report(ana, message.id)).toMatchObject({
      status: 200,
      body: { id: reportId },
    });
  });

  it('is limited per teacher', async () => {
    const { ana, blas, say } = await twoTalking(server);
    for (let used = 0; used < REPORTS.max; used++)
      await enforceLimit(server.ctx, REPORTS, ana.uid);
    const { body } = await say(blas, 'Hola');
    expect((await report(ana, body.id)).status).toBe(429);
  });
});

describe('an editor', () => {
  it('dismisses a report, once, and cannot remove a message', async () => {
    const { blas, reportId } = await reportedMessage();
    expect((await decide(reportId, 'removed')).status).toBe(409);
    expect((await decide(reportId, 'dismissed')).status).toBe(200);
    expect((await decide(reportId, 'dismissed')).status).toBe(409);
    expect(await shelved('open', reportId)).toBeUndefined();
    expect((await shelved('resolved', reportId)).status).toBe('dismissed');
    expect((await blas.get('/profile')).status).toBe(200);
  });

  it('suspends an account, and undoes it', async () => {
    const { blas, reportId } = await reportedMessage();
    const login = { email: blas.email, password: PASSWORD };
    await decide(reportId, 'suspended');
    expect((await blas.get('/profile')).status).toBe(401);
    expect((await server.guest.post('/auth/login', login)).status).toBe(403);
    expect((await shelved('suspended', reportId)).author.isSuspended).toBe(
      true
    );

    await decide(reportId, 'reinstated');
    expect((await server.guest.post('/auth/login', login)).status).toBe(200);
    expect(await shelved('suspended', reportId)).toBeUndefined();
  });

  it('cannot suspend an editor', async () => {
    const ana = await server.teacher();
    const { say } = await threadBetween(server, editor, ana);
    const { body } = await report(ana, (await say(editor, 'Hola')).body.id);
    expect((await decide(body.id, 'suspended')).status).toBe(409);
  });
});
