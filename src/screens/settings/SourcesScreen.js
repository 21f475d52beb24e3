import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { SourceList } from '../../components/common/SourceList';
import { SOURCE_GROUPS } from '../../content/sourceGroups';

export function SourcesScreen({ route }) {
  const { title, sourceIds } =
    SOURCE_GROUPS.find(({ id }) => id === route.params?.groupId) ??
    SOURCE_GROUPS[0];
  return (
    <Screen title="Sources">
      <AppText variant="heading" isHeading>
        {title}
      </AppText>
      <AppText>
        A secondary source is a copy or a report of another group's advice.
      </AppText>
      <SourceList sourceIds={sourceIds} />
    </Screen>
  );
}
