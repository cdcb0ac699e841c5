import { createApp } from './app.ts';
import { loadConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { startServer } from './server.ts';

const dependencies = createDependencies(loadConfig(process.env));
await startServer(createApp(dependencies), dependencies);
