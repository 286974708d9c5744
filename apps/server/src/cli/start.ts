import { Command } from 'commander';
import { isLoopback, readSettings } from '../platform/settings';
import { runServer } from '../server';

export const startCommand = new Command('start')
  .description('try Trayecto here, with sample teachers and a practice portal')
  .action(async () => {
    const settings = readSettings(process.env, 'local');
    // Loaded here alone, so that production never holds local mode's code.
    const { openLocalServer } = await import('../local/localServer');
    await runServer(await openLocalServer(settings), origin => {
      console.log(`Trayecto (local mode) is ready at ${origin}/app`);
      if (!isLoopback(settings.HOST))
        console.warn(
          'HOST opens it to your network, over plain HTTP and with public sample accounts.'
        );
    });
  });
