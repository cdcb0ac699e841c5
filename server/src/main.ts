import { createApp } from './app.ts';
import { runCommand } from './commands/runCommand.ts';
import { loadConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { startServer } from './server.ts';

await runCommand('Start-up', async () => {
  const dependencies = createDependencies(loadConfig(process.env));
  await startServer(createApp(dependencies), dependencies);
});
