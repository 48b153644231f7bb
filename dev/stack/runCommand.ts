import { DEFAULT_PANEL_PORT } from '../panel/phoneEnvironment';

/** The other dev ports follow from this one. */
export const PANEL_PORT = Number(process.env.DEV_PORT) || DEFAULT_PANEL_PORT;

/** Runs a command's main function, and ends the process with one sentence if it fails. */
export function runCommand(main: () => Promise<unknown>): void {
  main().catch((error: NodeJS.ErrnoException & { port?: number }) => {
    const isPortTaken = error.code === 'EADDRINUSE';
    console.error(
      isPortTaken
        ? `Port ${error.port} is already in use; free it, or set DEV_PORT to move all the ports.`
        : error.message,
    );
    process.exit(1);
  });
}
