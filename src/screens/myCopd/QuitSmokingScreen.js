import { AppText } from '../../components/common/AppText';
import { BannerScreen } from '../../components/common/BannerScreen';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { SectionHeader } from '../../components/common/SectionHeader';
import { MilestoneTimeline } from '../../components/quit/MilestoneTimeline';
import { QuitBanner } from '../../components/quit/QuitBanner';
import { QuitDateActions } from '../../components/quit/QuitDateActions';
import { QuitProgress } from '../../components/quit/QuitProgress';
import { QuitSupport } from '../../components/quit/QuitSupport';
import { MILESTONES } from '../../content/milestones';
import { QUIT_GUIDE } from '../../content/trackerGuides';
import { calculateQuitProgress } from '../../domain/quit';
import { useNow } from '../../hooks/useNow';
import { useGetQuitStateQuery } from '../../store/quitApi';

/** The smoke-free counter and the milestone timeline, which is readable without a quit date. */
export function QuitSmokingScreen({ navigation }) {
  const now = useNow();
  const query = useGetQuitStateQuery();
  const quitState = query.data;
  const progress = calculateQuitProgress(quitState, now);
  return (
    <BannerScreen
      scrollKey={quitState}
      banner={
        <QuitBanner quitState={quitState} progress={progress} now={now} />
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            {!quitState && (
              <Card>
                <AppText>
                  Already quit, or thinking about it? Pick a date when you are
                  ready.
                </AppText>
                <Button
                  label="Set a quit date"
                  icon="calendar-check"
                  onPress={() => navigation.navigate('QuitForm')}
                />
              </Card>
            )}
            {progress?.hasStarted && (
              <QuitProgress quitState={quitState} progress={progress} />
            )}
            <SectionHeader
              title="Milestones"
              detail={
                progress &&
                `${progress.reachedCount} of ${MILESTONES.length} reached`
              }
            />
            <MilestoneTimeline quitState={quitState} progress={progress} />
            <Notice title={QUIT_GUIDE.title} message={QUIT_GUIDE.body}>
              <Button
                label="See sources"
                variant="surface"
                onPress={() => navigation.navigate('About')}
              />
            </Notice>
          </>
        )}
      </QueryView>
      <QuitSupport />
      {quitState && <QuitDateActions />}
    </BannerScreen>
  );
}
