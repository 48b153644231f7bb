import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import qrDecoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';
import { createServices } from '../../src/services';
import type { Services } from '../../src/services';
import { createBrowserPlatform } from './browserPlatform';
import { nameDialogsAfterHeadings } from './dialogNames';
import { furnishHome } from './furnishHome';
import { connectToPanel, fetchFromPanel } from './panelConnection';

/** Reads `?start=empty` or `?start=furnished` and removes it, so that a reload keeps the data. */
function consumeStartParameter(): string | null {
  const url = new URL(location.href);
  const start = url.searchParams.get('start');
  url.searchParams.delete('start');
  history.replaceState(null, '', url);
  return start;
}

export async function createDevServices(): Promise<Services> {
  // expo-camera would fetch its QR decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(qrDecoderAsset).uri } });
  nameDialogsAfterHeadings();

  const start = consumeStartParameter();
  if (start) localStorage.clear();
  const environment = await connectToPanel();
  environment.subscribe(({ settings }, previousState) => {
    if (settings.backend !== previousState.settings.backend) location.reload();
  });

  const services = await createServices(createBrowserPlatform(environment));
  if (start === 'furnished')
    await furnishHome(
      services,
      await fetchFromPanel('/home-layout'),
      await fetchFromPanel('/outlets'),
    );
  return services;
}
