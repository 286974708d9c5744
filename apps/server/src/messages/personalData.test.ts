import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { twoTalking } from './testing/talk';

const server = await testServer();

/** The tables in which any of these values appears. */
async function tablesHolding(...values: string[]) {
  const { db } = server.ctx;
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`
  );
  const holding = [];
  for (const { name } of tables) {
    const { rows } = await db.execute(sql`select from ${sql.identifier(name)} t
      where t::text ~ ${values.join('|')} limit 1`);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

it("exports a teacher's conversations, blocks and reports", async () => {
  const { ana, blas, say } = await twoTalking(server);
  await say(ana, 'Hola');
  const { body: reply } = await say(blas, 'Buenas');
  const report = { targetType: 'message', targetId: reply.id, reason: 'Spam' };
  await ana.post('/reports', report);
  await ana.post('/blocks', { uid: blas.uid });
  const messages = [
    { text: 'Hola', isMine: true },
    { text: 'Buenas', isMine: false },
  ];
  expect((await ana.get('/account/export')).body).toMatchObject({
    conversations: [{ with: 'Blas', messages }],
    blocks: [{ uid: blas.uid }],
    reports: [report],
  });
  expect((await blas.get('/account/export')).body).toMatchObject({
    blocks: [],
    reports: [],
  });
});

describe('deleting an account', () => {
  it('leaves the other the thread, from "Usuario eliminado"', async () => {
    const { ana, blas, url, say, seenBy } = await twoTalking(server);
    await say(blas, 'Hola');
    await say(ana, 'Buenas');
    await ana.delete('/account');
    expect(await seenBy(blas)).toMatchObject({
      other: { uid: null, name: 'Usuario eliminado' },
      memberUids: [blas.uid, null],
      state: 'member_gone',
      subject: null,
      unreadCount: 1,
    });
    expect(await blas.getAll(url)).toMatchObject([
      { text: 'Buenas', senderUid: null, clientId: null },
      { text: 'Hola', senderUid: blas.uid },
    ]);
    expect((await seenBy(blas)).unreadCount).toBe(0);
    expect(await say(blas, '¿Hola?')).toMatchObject({
      status: 409,
      body: { code: 'MEMBER_GONE' },
    });
  });

  it('leaves nothing in any table that leads to it', async () => {
    const { ana, blas, say, seenBy } = await twoTalking(server);
    const { contextId } = await seenBy(ana);
    const { body: hers } = await say(ana, 'Palabras denunciadas');
    const { body: his } = await say(blas, 'Respuesta');
    for (const [who, other, { id: targetId }, reason] of [
      [ana, blas, his, 'Soy Anacleta'],
      [blas, ana, hers, 'Anacleta molesta'],
    ]) {
      await who.post('/reports', { targetType: 'message', targetId, reason });
      await who.post('/blocks', { uid: other.uid });
    }
    const traces = [ana.uid, contextId, hers.clientId, 'Anacleta'];
    expect(await tablesHolding(...traces)).toEqual(
      expect.arrayContaining(['conversations', 'messages', 'reports', 'blocks'])
    );

    await ana.delete('/account');
    expect(await tablesHolding(...traces)).toEqual([]);
    expect(await tablesHolding(hers.text)).toEqual(['messages']);
    expect(await tablesHolding(his.id)).toContain('reports');
  });

  it('drops a thread with no member left, even if both go at once', async () => {
    for (let round = 0; round < 5; round++) {
      const { ana, blas, id, say } = await twoTalking(server);
      await say(ana, 'Hola');
      const answers = await Promise.all([
        ana.delete('/account'),
        blas.delete('/account'),
      ]);
      expect(answers.map(({ status }) => status)).toEqual([204, 204]);
      expect(await tablesHolding(id)).toEqual([]);
    }
  });

  it('drops a thread in which nobody wrote', async () => {
    const { ana, blas } = await twoTalking(server);
    await ana.delete('/account');
    expect(await blas.getAll('/conversations')).toEqual([]);
  });

  it('keeps every message that was accepted while it ran', async () => {
    const { ana, blas, url, say } = await twoTalking(server);
    await say(ana, 'Hola');
    const [deletion, ...sent] = await Promise.all([
      ana.delete('/account'),
      ...[ana, blas, ana, blas].map(who => say(who, 'A la vez')),
    ]);
    expect(deletion.status).toBe(204);
    expect(sent.filter(({ status }) => status >= 500)).toEqual([]);
    const accepted = sent.filter(({ status }) => status === 201);
    expect(await blas.getAll(url)).toHaveLength(1 + accepted.length);
    expect(await tablesHolding(ana.uid)).toEqual([]);
  });
});
