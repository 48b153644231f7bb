import { buildPanelServer } from '../panel/panelServer';
import { Simulation } from '../panel/simulation';
import { listenOnLoopback } from '../stack/loopback';
import { PANEL_PORT, runCommand } from '../stack/runCommand';
import { listDefaultOutlets } from './defaultFleet';

runCommand(async () => {
  const simulation = new Simulation();
  const resetOutlets = (): Promise<void> =>
    simulation.fleet.replaceOutlets(listDefaultOutlets(PANEL_PORT));
  await resetOutlets();
  const panelUrl = await listenOnLoopback(buildPanelServer(simulation, resetOutlets), PANEL_PORT);
  console.log(`Simulated outlets: ${panelUrl}`);
});
