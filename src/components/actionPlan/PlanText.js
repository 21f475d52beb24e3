import { BLANK_FIELD_TEXT } from '../../content/emergency';
import { splitPlanLines } from '../../domain/actionPlan';
import { AppText } from '../common/AppText';
import { BulletList } from '../common/BulletList';

/** The user's own signs or steps, with one bullet for each typed line. `text` can be null. */
export function PlanText({ text, variant }) {
  return text ? (
    <BulletList items={splitPlanLines(text)} variant={variant} />
  ) : (
    <AppText variant="secondary">{BLANK_FIELD_TEXT}</AppText>
  );
}
