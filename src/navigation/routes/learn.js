import { ArticleScreen } from '../../screens/learn/ArticleScreen';
import { TopicScreen } from '../../screens/learn/TopicScreen';

export const LEARN_SCREENS = {
  Topic: TopicScreen,
  Article: ArticleScreen,
};
