import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { GUIDE_TOPICS, searchArticles } from '../../data/guide';
import type { GuideArticle } from '../../data/guide';
import { getModelLabel } from '../../utils/deviceText';

const TOPIC_ICONS: Record<GuideArticle['topic'], IconName> = {
  Lighting: 'bulb-outline',
  Controls: 'toggle-outline',
  Sensors: 'thermometer-outline',
  Help: 'help-buoy-outline',
};

function describeArticle({ model, videoUrl }: GuideArticle): string | undefined {
  return (
    compact([model && getModelLabel(model), videoUrl && 'With video']).join(' · ') || undefined
  );
}

export function GuideScreen(): ReactNode {
  const navigation = useNavigation();
  const { control } = useForm({ defaultValues: { query: '' } });
  const articles = searchArticles(useWatch({ control, name: 'query' }));
  const topics = GUIDE_TOPICS.filter((topic) =>
    articles.some((article) => article.topic === topic),
  );
  return (
    <ScreenFrame title="Guide">
      <FormField
        control={control}
        name="query"
        label="Search the Guide"
        placeholder="Offline, Child Lock, humidity…"
      />
      {topics.map((topic) => (
        <Card key={topic} title={topic} icon={TOPIC_ICONS[topic]}>
          {articles
            .filter((article) => article.topic === topic)
            .map((article) => (
              <ListRow
                key={article.id}
                title={article.title}
                detail={describeArticle(article)}
                onPress={() => navigation.navigate('Article', { articleId: article.id })}
              />
            ))}
        </Card>
      ))}
      {articles.length === 0 && (
        <EmptyState icon="search" title="Nothing found" message="Try fewer or different words." />
      )}
    </ScreenFrame>
  );
}
