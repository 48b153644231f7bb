import type { DeviceModel } from '@sconce/core/model';
import { deburr } from 'es-toolkit';
import type { GuideArticle } from './article';
import { CONTROL_ARTICLES } from './controls';
import { HELP_ARTICLES } from './help';
import { INSTALLATION_ARTICLES } from './installation';
import { LIGHTING_ARTICLES } from './lighting';
import { SENSOR_ARTICLES } from './sensors';

export * from './article';

const ARTICLES = [
  ...LIGHTING_ARTICLES,
  ...CONTROL_ARTICLES,
  ...SENSOR_ARTICLES,
  ...HELP_ARTICLES,
  ...INSTALLATION_ARTICLES,
];

export type ArticleId = (typeof ARTICLES)[number]['id'];
export const GUIDE_ARTICLES: GuideArticle<ArticleId>[] = ARTICLES;

export function listInstallArticles(model: DeviceModel): GuideArticle[] {
  return GUIDE_ARTICLES.filter((article) => article.step && (article.model ?? model) === model);
}

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’-]/g, '').replaceAll('colour', 'color');
}

/** Returns the articles that contain every word of `query`. */
export function searchArticles(query: string): GuideArticle<ArticleId>[] {
  const words = normalizeText(query).split(/[\s,.?!]+/);
  return GUIDE_ARTICLES.filter(({ topic, title, body }) => {
    const text = normalizeText(`${topic} ${title} ${body}`);
    return words.every((word) => text.includes(word));
  });
}
