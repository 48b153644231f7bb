import { useMemo } from 'react';
import type { ReactNode } from 'react';
import Markdown from 'react-native-markdown-display';
import type { MarkdownProps } from 'react-native-markdown-display';
import type { Colors } from '../constants/colors';
import { useColors } from '../contexts/ThemeContext';
import type { GuideArticle } from '../data/guide';
import { GuideVideo } from './GuideVideo';

const STRONG_FONT = { fontFamily: 'Montserrat_700Bold', fontWeight: 'normal' } as const;

function createMarkdownStyles(colors: Colors): MarkdownProps['style'] {
  return {
    body: { color: colors.ink, fontFamily: 'Montserrat_500Medium', fontSize: 15, lineHeight: 23 },
    paragraph: { marginTop: 6, marginBottom: 6 },
    heading2: { ...STRONG_FONT, fontSize: 17, marginTop: 16 },
    strong: STRONG_FONT,
    list_item: { marginVertical: 3 },
    bullet_list_icon: { ...STRONG_FONT, marginLeft: 2 },
    ordered_list_icon: { ...STRONG_FONT, marginLeft: 2 },
    blockquote: {
      backgroundColor: colors.warningSoft,
      borderColor: colors.warning,
      borderWidth: 2,
      borderLeftWidth: 2,
      borderRadius: 12,
      marginLeft: 0,
      marginVertical: 8,
      paddingHorizontal: 12,
      paddingVertical: 4,
    },
  };
}

interface ArticleContentProps {
  article: GuideArticle;
}

export function ArticleContent({
  article: { title, body, videoUrl },
}: ArticleContentProps): ReactNode {
  const colors = useColors();
  const styles = useMemo(() => createMarkdownStyles(colors), [colors]);
  return (
    <>
      {videoUrl && <GuideVideo title={title} videoUrl={videoUrl} />}
      <Markdown style={styles}>{body}</Markdown>
    </>
  );
}
