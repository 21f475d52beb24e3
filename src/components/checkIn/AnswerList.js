import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import { CHECK_IN_QUESTIONS } from '../../content/checkIn';
import { useAppTheme } from '../../context/ThemeContext';
import { formatAnswer } from '../../utils/formatCheckIn';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** The four `answers`, then `children`. With `onChange(stepIndex)` each answer is a button. */
export function AnswerList({ answers, onChange, children }) {
  const { colors, isCompact } = useAppTheme();
  const changeLabel = (
    <AppText variant="secondaryStrong" color={colors.primary}>
      Change
    </AppText>
  );
  return (
    <ListCard>
      {CHECK_IN_QUESTIONS.map((question, stepIndex) => (
        <ListRow
          key={question.name}
          icon={isCompact ? null : question.icon}
          tone={question.tone}
          title={question.title}
          subtitle={formatAnswer(question, answers[question.name])}
          trailing={onChange && changeLabel}
          onPress={onChange && (() => onChange(stepIndex))}
          style={styles.row}
        />
      ))}
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
