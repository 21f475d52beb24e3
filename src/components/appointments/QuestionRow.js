import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useRecordAction } from '../../hooks/useRecordAction';
import { useSaveQuestionMutation } from '../../store/appointmentApi';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

/** A checkbox that marks `question` as asked, and a button that opens its form. */
export function QuestionRow({ appointmentId, question }) {
  const navigation = useNavigation();
  const { colors, isLargeText } = useAppTheme();
  const recordAction = useRecordAction();
  const [saveQuestion] = useSaveQuestionMutation();
  const { id: questionId, text, isAsked } = question;

  function handleToggle() {
    recordAction({
      write: () =>
        saveQuestion({
          appointmentId,
          question: { ...question, isAsked: !isAsked },
        }).unwrap(),
    });
  }

  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isAsked}
        label={text}
        onPress={handleToggle}
        style={[styles.checkbox, !isLargeText && styles.inlineCheckbox]}
      >
        <Icon
          name={isAsked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={isLargeText ? 44 : 30}
          color={isAsked ? colors.primary : colors.outline}
        />
        <View style={styles.text}>
          <AppText color={isAsked ? colors.secondaryText : colors.text}>
            {text}
          </AppText>
          {isAsked && (
            <AppText variant="secondaryStrong" color={colors.primary}>
              Asked
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={isLargeText ? styles.buttonBelow : styles.buttonBeside}>
        <IconButton
          icon="pencil"
          tone="green"
          label={`Edit question: ${text}`}
          onPress={() =>
            navigation.navigate('QuestionForm', { appointmentId, questionId })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  checkbox: {
    minHeight: MIN_CONTROL_HEIGHT,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  inlineCheckbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 0,
  },
  text: { flexShrink: 1 },
  buttonBeside: { paddingRight: SPACING.md },
  buttonBelow: { padding: SPACING.lg, paddingTop: 0 },
});
