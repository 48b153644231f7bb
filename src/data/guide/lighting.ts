import type { GuideArticle } from './article';

export const LIGHTING_ARTICLES = [
  {
    id: 'nightlight',
    topic: 'Lighting',
    title: 'Switch and dim a light',
    body: `Open a room on Home. Each device has two buttons: **Light** for its light and **Power** for its sockets. The slider beside Light sets the brightness, and the light follows your finger.

## At night
The first third of the slider covers 1% to 10%, so a very dim level is easy to hit. To switch on without a bright flash, slide up from zero instead of tapping Light.

## Off and on again
Tap Light to switch it off, and again to bring back its level and colors. Sliding to 0% also switches it off, and it then comes back at the last level that you slid through.`,
  },
  {
    id: 'adaptive',
    topic: 'Lighting',
    model: 'P',
    title: 'Adaptive brightness',
    videoUrl: '/videos/adaptive.mp4',
    body: `With adaptive brightness on, the nightlight follows the room. In the dark it uses your **minimum**. As the room gets lighter it rises, and reaches your **maximum** at about 200 lux, a normally lit room.

## Set it up
1. Open the device and switch on **Adaptive brightness**.
2. Enter a minimum and a maximum from 0 to 100. The minimum must be lower.
3. Tap **Save range**.

The outlet does the adapting, so it works while your phone is away. Setting a brightness by hand, from a group or from a routine switches it off.`,
  },
  {
    id: 'presence-light',
    topic: 'Lighting',
    model: 'P',
    title: 'Nightlight on presence',
    body: `**Nightlight on presence** lets the outlet’s own presence (motion) sensor switch its nightlight. It suits a hallway or a bathroom.

You’ll find it on the device screen, under Adaptive brightness. If it isn’t there, that outlet’s firmware doesn’t offer it.

The outlet decides when the light comes on and for how long. Walk past once after switching it on, to see how yours behaves.`,
  },
  {
    id: 'colors',
    topic: 'Lighting',
    model: 'A',
    title: 'Colors, white and effects',
    videoUrl: '/videos/colors.mp4',
    body: `A Model A has three tabs. Looking at a tab changes nothing until you use a control in it.

## Color
Tap a palette, or drag on the wheel: around for the hue, outward for a stronger color. To change one light, pick its number first. Each light then has its own brightness too, as a share of the overall one.

## White
Choose from warm 2700 K to daylight 6500 K.

## Effects
Pick an effect, a speed from 1 to 10 and a palette for it.

> Strobe flashes quickly. Avoid it around anyone who is sensitive to flashing light.`,
  },
] as const satisfies GuideArticle[];
