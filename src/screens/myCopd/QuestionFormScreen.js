import { useWatch } from 'react-hook-form';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { SUGGESTED_QUESTIONS } from '../../content/suggestedQuestions';
import { questionFormSchema } from '../../domain/appointments';
import { useToday } from '../../hooks/useNow';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useDeleteQuestionMutation,
  useFindPrepQuery,
  useSaveQuestionMutation,
} from '../../store/appointmentApi';

function getTitle(isEditing) {
  return isEditing ? 'Edit question' : 'Add a question';
}

function listSuggestionOptions(questions) {
  return SUGGESTED_QUESTIONS.filter(text =>
    questions.every(question => question.text !== text),
  ).map(text => ({ value: text, label: text }));
}

function QuestionForm({ prep: { appointment, questions }, questionId }) {
  const [saveQuestion] = useSaveQuestionMutation();
  const [deleteQuestion] = useDeleteQuestionMutation();
  const appointmentId = appointment?.id ?? null;
  const question = questions.find(({ id }) => id === questionId);
  const suggestionOptions = question ? [] : listSuggestionOptions(questions);
  const form = useValidatedForm(questionFormSchema, {
    text: question?.text ?? '',
  });
  const currentText = useWatch({ control: form.control, name: 'text' });
  // A suggestion replaces the text, so none is offered once the user has typed their own.
  const hasTypedText =
    currentText.trim() !== '' && !SUGGESTED_QUESTIONS.includes(currentText);
  return (
    <FormScreen
      title={getTitle(Boolean(question))}
      listenText={[
        'Type your question.',
        ...suggestionOptions.map(option => option.label),
      ].join(' ')}
      form={form}
      onSave={({ text }) =>
        saveQuestion({
          appointmentId,
          question: { ...question, text },
        }).unwrap()
      }
    >
      <FormField
        name="text"
        component={TextField}
        label="Your question"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      {!hasTypedText && suggestionOptions.length > 0 && (
        <FormField
          name="text"
          component={ChoiceGroup}
          label="Or choose a common one"
          options={suggestionOptions}
          error={null}
        />
      )}
      {question && (
        <DeleteButton
          recordName="question"
          onDelete={() =>
            deleteQuestion({ appointmentId, questionId }).unwrap()
          }
          onUndo={() =>
            saveQuestion({
              appointmentId,
              question,
              index: questions.indexOf(question),
            }).unwrap()
          }
        />
      )}
    </FormScreen>
  );
}

/** Edits `params.questionId` in the prep of `params.appointmentId`, or adds a question to it. */
export function QuestionFormScreen({ route }) {
  const { appointmentId, questionId } = route.params ?? {};
  const query = useFindPrepQuery({ appointmentId, today: useToday() });
  return (
    <FormLoader title={getTitle(Boolean(questionId))} query={query}>
      {prep => <QuestionForm prep={prep} questionId={questionId} />}
    </FormLoader>
  );
}
