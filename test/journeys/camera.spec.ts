import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import QRCode from 'qrcode';
import { createMatterCodes } from '../../dev/outlets/matterCodes';
import { BEDSIDE, DESK_LAMP, test as journeyTest } from '../support/journey';
import { nameOutlet, openDiscovery } from '../support/setupFlow';

const FRAME = { width: 640, height: 480 };
const MODULE_PIXELS = 12;
const MARGIN_PIXELS = 90;

/** Returns a one-frame Y4M video that shows `text` as a QR code. */
function createQrVideo(text) {
  const { modules } = QRCode.create(text);
  const luma = Buffer.alloc(FRAME.width * FRAME.height, 235);
  for (let y = 0; y < modules.size * MODULE_PIXELS; y++) {
    for (let x = 0; x < modules.size * MODULE_PIXELS; x++) {
      if (modules.get(Math.floor(y / MODULE_PIXELS), Math.floor(x / MODULE_PIXELS)))
        luma[(y + MARGIN_PIXELS) * FRAME.width + x + 2 * MARGIN_PIXELS] = 16;
    }
  }
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]);
}

const test = journeyTest.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'sconce-camera-'));
      const videoPath = path.join(directory, 'code.y4m');
      await writeFile(videoPath, createQrVideo(createMatterCodes(3900).qrCode));
      await provide({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ],
      });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test('a scanned QR code adds exactly its outlet, where a typed code would fit two', async ({
  openPhone,
  fleet,
}) => {
  await fleet.addOutlets([
    { ...BEDSIDE, isPairing: true, discriminator: 3840 },
    { ...DESK_LAMP, isPairing: true, discriminator: 3900 },
  ]);
  const phone = await openDiscovery(openPhone, { contextOptions: { permissions: ['camera'] } });
  await phone.tapButton('Matter code');
  await phone.tapButton('Scan the QR code');
  await nameOutlet(phone, 'Desk lamp');
  await phone.expectStatus('P2', 'Local');
});
