import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import type { Page } from '@playwright/test';
import { getChromiumOptions } from '../../dev/stack/chromium';
import { PROJECT_ROOT } from '../../dev/stack/expoCli';
import { runCommand } from '../../dev/stack/runCommand';
import { VIDEO_DIRECTORY } from '../../server/videos/videoRoutes';
import { CLIPS, SECONDS_PER_CAPTION } from './clips';
import type { Clip } from './clips';
import { drawLabel, INK, placeShape, SCENE } from './shapes';

const ASSET_DIRECTORY = path.join(PROJECT_ROOT, 'assets');
const FONT_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf',
);
const FRAMES_PER_SECOND = 24;
const STILL_SECONDS = 5.5;
const VIDEO_SIZE = { width: 960, height: 540 };
const ICON_SIZE = { width: 1024, height: 1024 };

async function renderIcons(page: Page): Promise<void> {
  const logo = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  // Android masks an adaptive icon to its middle two thirds.
  const icons = [
    { fileName: 'icon.png', background: '#111827', logoSize: '100vw' },
    { fileName: 'adaptive-icon.png', background: 'transparent', logoSize: '62vw' },
  ];
  await page.setViewportSize(ICON_SIZE);
  for (const { fileName, background, logoSize } of icons) {
    await page.setContent(
      `<style>body{margin:0;height:100vh;display:grid;place-items:center;background:${background}}svg{width:${logoSize};height:${logoSize}}</style>${logo}`,
    );
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: background === 'transparent',
    });
  }
}

async function showFrame(
  page: Page,
  { captions, drawScene }: Clip,
  seconds: number,
): Promise<void> {
  const caption = captions[Math.floor(seconds / SECONDS_PER_CAPTION)] ?? '';
  // The caption sits at the top, clear of the player's controls.
  const content =
    placeShape(0, 64, drawScene(seconds).join('')) +
    placeShape(SCENE.width / 2, 46, drawLabel(caption, 27));
  await page.locator('svg').evaluate((svg, html) => (svg.innerHTML = html), content);
}

async function renderClip(page: Page, name: string, clip: Clip): Promise<void> {
  const inputArgs = ['-f', 'image2pipe', '-framerate', String(FRAMES_PER_SECOND), '-i', '-'];
  const outputArgs = [
    '-c:v',
    'libx264',
    '-crf',
    '25',
    '-pix_fmt',
    'yuv420p',
    '-movflags',
    '+faststart',
  ];
  const ffmpeg = spawn(
    'ffmpeg',
    [
      '-y',
      '-loglevel',
      'error',
      ...inputArgs,
      ...outputArgs,
      path.join(VIDEO_DIRECTORY, `${name}.mp4`),
    ],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  await once(ffmpeg, 'spawn');
  for (
    let frame = 0;
    frame < clip.captions.length * SECONDS_PER_CAPTION * FRAMES_PER_SECOND;
    frame++
  ) {
    await showFrame(page, clip, frame / FRAMES_PER_SECOND);
    ffmpeg.stdin.write(await page.screenshot());
  }
  ffmpeg.stdin.end();
  const [exitCode] = await once(ffmpeg, 'exit');
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for clip ${name}`);

  await showFrame(page, clip, STILL_SECONDS);
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, 'stills', `${name}.jpg`), quality: 80 });
}

// Renders the app icons, the videos and their stills. Needs Chromium and ffmpeg.
runCommand(async () => {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  await renderIcons(page);

  const font = await readFile(FONT_PATH, 'base64');
  await page.setViewportSize(VIDEO_SIZE);
  await page.setContent(
    `<style>@font-face{font-family:Caption;src:url(data:font/ttf;base64,${font})}body{margin:0;background:${INK.wall};font-family:Caption}svg{display:block}</style><svg viewBox="0 0 ${SCENE.width} ${SCENE.height}"></svg>`,
  );
  for (const [name, clip] of Object.entries(CLIPS)) await renderClip(page, name, clip);
  await browser.close();
});
