import { useNavigation } from '@react-navigation/native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { QuestionRow } from './QuestionRow';

/** The questions of one prep. */
export function QuestionSection({ appointmentId, questions }) {
  const navigation = useNavigation();
  const hasQuestions = questions.length > 0;
  const askedCount = questions.filter(question => question.isAsked).length;
  return (
    <>
      <SectionHeader
        title="My questions"
        detail={hasQuestions && `${askedCount} of ${questions.length} asked`}
      />
      <AppText variant="secondary">
        {hasQuestions
          ? 'Check off each one after you ask it.'
          : 'Write down what you want to ask. It prints at the top of your summary.'}
      </AppText>
      {hasQuestions && (
        <ListCard>
          {questions.map(question => (
            <QuestionRow
              key={question.id}
              appointmentId={appointmentId}
              question={question}
            />
          ))}
        </ListCard>
      )}
      <Button
        label="Add a question"
        icon="plus"
        variant="outlined"
        onPress={() => navigation.navigate('QuestionForm', { appointmentId })}
      />
    </>
  );
}
