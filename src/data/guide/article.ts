import type { DeviceModel } from '@sconce/core/model';

export const GUIDE_TOPICS = ['Lighting', 'Controls', 'Sensors', 'Help'] as const;

export type VideoName =
  | 'breaker-off'
  | 'test-dead'
  | 'fit-outlet'
  | 'faceplate-p'
  | 'faceplate-a'
  | 'power-on'
  | 'adaptive'
  | 'colors';
export type VideoUrl = `/videos/${VideoName}.mp4`;

export interface GuideArticle<Id extends string = string> {
  id: Id;
  topic: (typeof GUIDE_TOPICS)[number];
  /** Absent if the article applies to both models. */
  model?: DeviceModel;
  title: string;
  /** Markdown. */
  body: string;
  /** Relative to the server's address. */
  videoUrl?: VideoUrl;
  /** The position among the installation steps, from 1. */
  step?: number;
}
