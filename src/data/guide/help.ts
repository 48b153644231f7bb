import type { GuideArticle } from './article';

export const HELP_ARTICLES = [
  {
    id: 'offline',
    topic: 'Help',
    title: 'A device is offline',
    body: `Sconce keeps trying, so a device comes back by itself. Taps made while it was offline are never sent later.

## If only one is offline
- Check that it has power, and that its breaker is on.
- Check that your Wi-Fi reaches it.

## If all are offline and you’re at home
- Join the same Wi-Fi as the outlets. A guest network or a VPN can block them.
- Allow **Local Network** for Sconce in your phone’s Settings.
- If the Wi-Fi has no internet, Android may switch to mobile data. Turn mobile data off, or tell it to stay connected.

## If you’re away
You need internet, an account, and a bridge running at home. Look under **Remote control** in Settings.`,
  },
  {
    id: 'not-found',
    topic: 'Help',
    title: 'Setup can’t find my outlet',
    body: `- **A new outlet** isn’t on your Wi-Fi yet. Put it in pairing mode as its leaflet says, then tap **Matter code** in setup.
- **Your phone** must be on the same Wi-Fi, with Local Network allowed for Sconce.
- **Some routers** block discovery. Look up the outlet’s address in the router’s list of devices, and tap **Type address**.

On such a router, reserve that address for the outlet. If it changes, type the new one in setup. Sconce recognizes the outlet and keeps its name and room.`,
  },
  {
    id: 'matter',
    topic: 'Help',
    title: 'Matter setup',
    body: `A new outlet joins your Wi-Fi through Matter, using the code that came with it.

1. In setup, tap **Matter code**, then scan it or type its 11 digits.
2. If the outlet isn’t on Wi-Fi yet, finish in your phone’s own Matter setup.
3. Return to Sconce. It carries on when the outlet appears.

A typed code can fit more than one outlet. **Identify** blinks each one’s light so that you can tell them apart.

Keep the code private. Sconce doesn’t store it or send it to the server.`,
  },
  {
    id: 'organize',
    topic: 'Help',
    title: 'Rename, move or remove',
    body: `## A device
Tap its name on Home, then the gear. There you can rename it, move it to another room, or tap **Remove device**.

Removing a device takes it out of its groups and routines. It doesn’t reset the outlet. If you add it to the same home again, its socket names, Keep on and offsets come back.

## A room or a home
In Settings, open **Name and rooms** to rename, reorder or delete a room. The devices of a deleted room move to Unassigned.

**Delete home** is on the same screen. If the home is in an account that you’re signed out of, you can only remove it from this phone.`,
  },
  {
    id: 'updates',
    topic: 'Help',
    title: 'Firmware updates',
    body: `The outlet and its faceplate each have their own firmware. **Settings** lists every update waiting in your home.

The outlet restarts during an update, so what’s plugged in may lose power for a moment. Its controls are off meanwhile. You can leave the screen or close the app.

## If an update fails
- **While downloading:** check that your home’s internet works, then tap Retry.
- **While installing or rebooting:** leave the outlet powered for a few minutes. If it comes back on the new version, Sconce marks the update done. If not, tap Retry.

If it keeps failing, contact the outlet’s maker.`,
  },
] as const satisfies GuideArticle[];
