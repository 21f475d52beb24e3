import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { DoseGroupList } from '../../components/doses/DoseGroupList';
import { selectTodayDoses } from '../../domain/doseGroups';
import { useNow } from '../../hooks/useNow';
import { useListDosesByIdsQuery } from '../../store/doseApi';
import { useListMedicationsQuery } from '../../store/medicationApi';

/** The doses of the reminder that the user tapped. */
export function DueDosesScreen({ navigation, route }) {
  const now = useNow();
  const dosesQuery = useListDosesByIdsQuery(route.params?.doseIds);
  const { data: medications = [] } = useListMedicationsQuery();

  function renderDoses(remindedDoses) {
    const doses = selectTodayDoses(remindedDoses ?? [], now);
    if (doses.length === 0) {
      return (
        <EmptyState
          pose="inhaler"
          title="That reminder has passed"
          message="Today shows the doses that are due now."
        />
      );
    }
    return (
      <DoseGroupList
        doses={doses}
        medications={medications}
        now={now}
        isAlwaysExpanded
      />
    );
  }

  return (
    <Screen
      title="Your medicines"
      exitKind="close"
      footer={
        <Button
          label="Go to Today"
          variant="tonal"
          onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
        />
      }
    >
      <QueryView query={dosesQuery}>{renderDoses}</QueryView>
    </Screen>
  );
}
