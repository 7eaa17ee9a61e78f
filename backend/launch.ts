import { type RunningServer, startServer } from './server';
import { readSettings } from './settings';

/** Runs the server as a command: settings from the environment, a plain message if it cannot start. */
export async function launch(name: string, webRoot?: string): Promise<RunningServer | null> {
  try {
    const settings = readSettings(process.env);
    const server = await startServer({ ...settings, webRoot });
    console.log(`${name}: http://${settings.host ?? 'localhost'}:${server.port}`);
    console.log(`Shared lists are kept in ${settings.databasePath}`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
    return server;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'its port is in use. Set PORT to another.' : message;
    console.error(`${name} could not start: ${reason}`);
    process.exitCode = 1;
    return null;
  }
}
