import type { GuideArticle } from './article';

// These steps give no wiring detail on purpose: only the maker's leaflet can.
export const INSTALLATION_ARTICLES = [
  {
    id: 'install-breaker',
    topic: 'Help',
    step: 1,
    title: 'Switch off the breaker',
    videoUrl: '/videos/breaker-off.mp4',
    body: `> **This is mains wiring.** It can kill or start a fire. If you’re unsure at any point, or your local rules require it, call an electrician.

1. Read the leaflet in the box from start to end.
2. Find the breaker that feeds the outlet, and switch it off.
3. Tell everyone at home to leave it off.`,
  },
  {
    id: 'install-test',
    topic: 'Help',
    step: 2,
    title: 'Test that it’s dead',
    videoUrl: '/videos/test-dead.mp4',
    body: `Breakers are often mislabeled, so never trust the label.

1. Check your voltage tester on an outlet that you know is live.
2. Test **both** sockets of the outlet you’re replacing.
3. Check the tester on the live outlet again.

> If the tester shows any voltage, stop and call an electrician.`,
  },
  {
    id: 'install-outlet',
    topic: 'Help',
    step: 3,
    title: 'Fit the outlet',
    videoUrl: '/videos/fit-outlet.mp4',
    body: `With the breaker still off, wire and mount the outlet exactly as **the leaflet in the box** and your **local rules** say. This app doesn’t replace either.

> Stop and call an electrician if the wires look damaged, don’t match the leaflet, or don’t fit in the box.`,
  },
  {
    id: 'install-faceplate-p',
    topic: 'Help',
    model: 'P',
    step: 4,
    title: 'Attach the sensor faceplate',
    videoUrl: '/videos/faceplate-p.mp4',
    body: `Attach the Model P faceplate as the leaflet shows, with the breaker still off.

It holds the nightlight and the room sensors, so give it a clear view:

- Keep furniture and curtains away from it.
- Expect warm readings near a heater or in direct sun.`,
  },
  {
    id: 'install-faceplate-a',
    topic: 'Help',
    model: 'A',
    step: 4,
    title: 'Attach the color faceplate',
    videoUrl: '/videos/faceplate-a.mp4',
    body: `Attach the Model A faceplate as the leaflet shows, with the breaker still off.

It holds the color lights, so leave them some room:

- Keep furniture and bulky plugs from covering the lights.
- Colors look truest on a pale wall.`,
  },
  {
    id: 'install-power',
    topic: 'Help',
    step: 5,
    title: 'Switch the power back on',
    videoUrl: '/videos/power-on.mp4',
    body: `1. Check that the outlet is fully mounted and covered, with no wire showing.
2. Switch the breaker on.

> If the breaker trips, or you notice heat, buzzing or a smell, switch it off and call an electrician.`,
  },
] as const satisfies GuideArticle[];
