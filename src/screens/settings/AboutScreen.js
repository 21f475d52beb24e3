import packageJson from '../../../package.json';
import {
  SAFETY_NOTICES_TEXT,
  SafetyNotices,
} from '../../components/app/SafetyNotices';
import { AppText } from '../../components/common/AppText';
import { BulletList } from '../../components/common/BulletList';
import { Card, ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { PRIVACY_STATEMENTS } from '../../content/notices';
import { SOURCE_GROUPS } from '../../content/sourceGroups';
import { formatCount } from '../../utils/formatText';

const CREDITS = [
  'Air quality comes from local and state air agencies, through US EPA AirNow. These data are preliminary.',
  'Food facts come from Open Food Facts, under the Open Database License (ODbL).',
  'The Fraunces and Figtree fonts are under the SIL Open Font License. Material Design Icons are under the Apache License 2.0.',
];

export function AboutScreen({ navigation }) {
  return (
    <Screen
      title="About"
      listenText={`${SAFETY_NOTICES_TEXT} ${PRIVACY_STATEMENTS.join(' ')}`}
    >
      <EmptyState
        pose="wave"
        title="Meadowlark"
        message={`Version ${packageJson.version}`}
      />
      <SafetyNotices />
      <SectionHeader title="Your privacy" />
      <Card>
        <BulletList items={PRIVACY_STATEMENTS} />
      </Card>
      <SectionHeader title="Sources" />
      <ListCard>
        {SOURCE_GROUPS.map(({ id, title, icon, sourceIds }) => (
          <ListRow
            key={id}
            icon={icon}
            title={title}
            subtitle={formatCount(sourceIds.length, 'source')}
            onPress={() => navigation.navigate('Sources', { groupId: id })}
          />
        ))}
      </ListCard>
      <AppText variant="secondary">
        No clinician has reviewed this content yet.
      </AppText>
      <SectionHeader title="Credits" />
      <Card>
        <BulletList items={CREDITS} />
      </Card>
    </Screen>
  );
}
