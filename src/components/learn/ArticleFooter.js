import { useNavigation } from '@react-navigation/native';
import { findNextArticle } from '../../content/articles';
import { RELATED_TOOLS } from '../../content/relatedTools';
import { useAppTheme } from '../../context/ThemeContext';
import { CONTACT_HEADING } from '../../utils/formatArticle';
import { AppText } from '../common/AppText';
import { BulletList } from '../common/BulletList';
import { Card, ListCard } from '../common/Card';
import { GetHelpButton } from '../common/GetHelpButton';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { SourceList } from '../common/SourceList';

/** What follows an article's body: reasons to call, the related tool, the next article and sources. */
export function ArticleFooter({ article }) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { route, params, ...toolRowProps } =
    RELATED_TOOLS[article.relatedToolId];
  const nextArticle = findNextArticle(article);
  return (
    <>
      <Card tone="amber">
        <AppText variant="subheading" color={colors.warning} isHeading>
          {CONTACT_HEADING}
        </AppText>
        <BulletList
          items={article.contactReasons}
          bulletColor={colors.warning}
        />
        <GetHelpButton variant="dangerSurface" />
      </Card>
      <SectionHeader title="Next steps" />
      <ListCard>
        <ListRow
          {...toolRowProps}
          onPress={() => navigation.navigate(route, params)}
        />
        {nextArticle && (
          <ListRow
            icon="book-open-page-variant"
            tone="violet"
            title="Read next"
            subtitle={nextArticle.title}
            onPress={() =>
              navigation.replace('Article', { articleId: nextArticle.id })
            }
          />
        )}
      </ListCard>
      <SectionHeader title="Sources" />
      <SourceList sourceIds={article.sourceIds} />
      <AppText variant="secondary" align="center">
        This is not medical advice. Your own plan and your care team come first.
      </AppText>
    </>
  );
}
