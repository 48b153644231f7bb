import type { ReactNode } from 'react';
import { ArticleContent } from '../../components/ArticleContent';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { GuideArticle } from '../../data/guide';
import { StepFrame } from './StepFrame';

interface InstallStepProps {
  article: GuideArticle;
  articleCount: number;
  onNext(): void;
  onSkip(): void;
}

export function InstallStep({
  article,
  articleCount,
  onNext,
  onSkip,
}: InstallStepProps): ReactNode {
  const footer = (
    <>
      <Button label="Next" onPress={onNext} />
      <Button label="Already installed" variant="link" isCompact onPress={onSkip} />
    </>
  );
  return (
    <StepFrame
      step="install"
      title={`Install, part ${article.step} of ${articleCount}`}
      footer={footer}
    >
      <Text role="heading" aria-level={2} variant="title">
        {article.title}
      </Text>
      <ArticleContent article={article} />
    </StepFrame>
  );
}
