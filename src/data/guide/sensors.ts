import type { GuideArticle } from './article';

export const SENSOR_ARTICLES = [
  {
    id: 'readings',
    topic: 'Sensors',
    title: 'What the readings mean',
    body: `A room shows only what its outlets can measure. That depends on the model and its firmware.

- **Temperature** and **humidity** are the average of the room’s sensors.
- **Occupied** means that at least one sensor sees someone.
- **AQ** is the room’s worst air quality index: Good up to 50, Moderate up to 100, and Poor above that.

## Gray readings
After 15 minutes without news, a value turns gray and says “as of” its time. Old presence shows as Unknown, never as Empty.

> These sensors are not a smoke, gas or carbon monoxide alarm.`,
  },
  {
    id: 'offsets',
    topic: 'Sensors',
    model: 'P',
    title: 'Correct a reading',
    body: `A sensor in a wall can read a little differently from the middle of the room.

1. Leave a thermometer that you trust near the outlet for an hour.
2. Open **Device settings** and find Sensor adjustments.
3. Enter the difference. If the outlet says 22.5 and the thermometer 21, enter **-1.5**.

An offset can be up to 5 °C (9 °F) or 10% humidity either way. It also applies to charts and exports. Set it to 0 to undo it.

Choose Celsius (°C) or Fahrenheit (°F) in Settings.`,
  },
  {
    id: 'history',
    topic: 'Sensors',
    title: 'History, gaps and export',
    body: `Tap a sensor tile to see its last 24 hours. Touch the chart to read a value.

## Why there are gaps
Outlets keep no history. This phone records only while Sconce is open at home, and keeps a day or two. Sconce leaves a gap rather than guess.

## Fill them
A bridge records all day, and the server keeps its readings for 35 days. Sign in and link one under **Remote control** in Settings. You can then look back **7 days** or **30 days**.

## Export
**Export CSV** shares the period on screen, with a row for each sensor every five minutes. Its times are in UTC.`,
  },
] as const satisfies GuideArticle[];
