import { StyleSheet } from 'react-native';
import { MILESTONES } from '../../content/milestones';
import { calculateSavings } from '../../domain/quit';
import { formatInteger, formatRoundedDuration } from '../../utils/formatQuit';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Grid } from '../common/Grid';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { SplitLine } from './SplitLine';

function SavingsCard({ value, label }) {
  return (
    <Card accessible style={styles.savings}>
      <AppText variant="subheading">{value}</AppText>
      <AppText variant="secondary">{label}</AppText>
    </Card>
  );
}

/** The progress toward the next milestone, and the savings if the user entered what they smoked. */
export function QuitProgress({ quitState, progress }) {
  const { next, reachedCount, elapsedMinutes } = progress;
  const savings = calculateSavings(quitState, elapsedMinutes);
  return (
    <>
      {next ? (
        <Card accessible>
          <SplitLine title={`Next: ${MILESTONES[reachedCount].title}`}>
            <AppText variant="secondary">
              {formatRoundedDuration(next.remainingMinutes)} to go
            </AppText>
          </SplitLine>
          <ProgressBar progress={next.fraction} />
        </Card>
      ) : (
        <Notice
          tone="green"
          icon="trophy"
          title="Every milestone reached"
          message="You have been smoke-free for 15 years or more. Well done."
        />
      )}
      {savings && (
        <Grid>
          <SavingsCard
            value={formatInteger(savings.cigaretteCount)}
            label={
              savings.cigaretteCount === 1
                ? 'cigarette avoided'
                : 'cigarettes avoided'
            }
          />
          {savings.savedDollars !== null && (
            <SavingsCard
              value={`$${formatInteger(savings.savedDollars)}`}
              label="saved so far"
            />
          )}
        </Grid>
      )}
    </>
  );
}

const styles = StyleSheet.create({ savings: { flexGrow: 1, gap: 0 } });
