import type { ReactNode } from 'react';
import { ArticleContent } from '../../components/ArticleContent';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { GUIDE_ARTICLES } from '../../data/guide';
import type { ScreenProps } from '../../navigation/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactNode {
  const article = GUIDE_ARTICLES.find(({ id }) => id === route.params.articleId);
  if (!article) throw new Error(`No article has id ${route.params.articleId}`);
  return (
    <ScreenFrame title={article.topic}>
      <Text role="heading" aria-level={2} variant="title">
        {article.title}
      </Text>
      <ArticleContent article={article} />
    </ScreenFrame>
  );
}
