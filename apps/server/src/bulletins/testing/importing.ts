import { afterAll, beforeEach } from 'vitest';
import { testServer } from '../../testing/harness';
import { runImporters } from '../import/runImporters';
import { calls, importedItems, news, sourceChecks } from '../tables';
import { sourceServer } from './sourceServer';

/** A server whose three sources are on, and start each test with nothing. */
export async function importingServer() {
  const sites = await sourceServer();
  afterAll(() => void sites.close());
  const server = await testServer({ env: sites.env });
  const editor = await server.teacher({ editor: true });
  beforeEach(async () => {
    sites.reset();
    for (const table of [calls, news, importedItems, sourceChecks])
      await server.ctx.db.delete(table);
  });
  return {
    ...server,
    sites,
    editor,
    run: (signal?: AbortSignal) => runImporters(server.ctx, signal),
    drafts: (kind: string) => editor.getAll(`/${kind}?status=draft`),
    lastCheck: async (kind: string) =>
      (await editor.getAll('/sources')).find(each => each.kind === kind)
        .lastCheck,
  };
}
