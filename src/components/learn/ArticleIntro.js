import { View } from 'react-native';
import {
  formatReadingTime,
  KEY_POINTS_HEADING,
} from '../../utils/formatArticle';
import { AppText } from '../common/AppText';
import { BulletList } from '../common/BulletList';
import { Card } from '../common/Card';
import { ArticleDetail } from './ArticleDetail';
import { ReviewNote } from './ReviewNote';

/** An article's title, reading time, review note and key points. */
export function ArticleIntro({ article }) {
  const { title, keyPoints, reviewedOn } = article;
  return (
    <>
      <AppText variant="heading" isHeading>
        {title}
      </AppText>
      <View>
        <ArticleDetail icon="clock-outline" text={formatReadingTime(article)} />
        <ReviewNote reviewedOn={reviewedOn} />
      </View>
      <Card>
        <AppText variant="subheading" isHeading>
          {KEY_POINTS_HEADING}
        </AppText>
        <BulletList items={keyPoints} />
      </Card>
    </>
  );
}
