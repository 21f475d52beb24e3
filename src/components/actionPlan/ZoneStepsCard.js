import { View } from 'react-native';
import { useGetActionPlanQuery } from '../../store/actionPlanApi';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Notice } from '../common/Notice';
import { RouteButton } from '../common/RouteButton';
import { PlanText } from './PlanText';

/** The user's steps for `zone`, or a prompt to add them. */
export function ZoneStepsCard({ zone }) {
  const { data: plan, isError } = useGetActionPlanQuery();
  if (plan === undefined) {
    return (
      isError && (
        <Notice message="Your action plan did not load. If you have it on paper, follow that." />
      )
    );
  }
  const steps = plan?.zones[zone].steps;
  return (
    <Card>
      <View>
        <AppText variant="subheading" isHeading>
          {`Your ${zone} zone steps`}
        </AppText>
        <AppText variant="secondary">From your action plan</AppText>
      </View>
      <Divider />
      {steps ? (
        <PlanText text={steps} />
      ) : (
        <>
          <AppText>
            No steps yet. Ask your care team what yours should be.
          </AppText>
          <RouteButton
            routeName="ActionPlanForm"
            params={{ section: zone }}
            label={`Add my ${zone} zone steps`}
            icon="plus"
          />
        </>
      )}
    </Card>
  );
}
