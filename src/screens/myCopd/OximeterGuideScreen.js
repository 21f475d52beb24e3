import { BulletList } from '../../components/common/BulletList';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SourceList } from '../../components/common/SourceList';
import { OximeterPicture } from '../../components/illustrations/OximeterPicture';
import { OXIMETER_GUIDE } from '../../content/trackerGuides';

/** How to take a reading, and the limits of an oximeter. */
export function OximeterGuideScreen() {
  const { title, steps, limits, adviceTitle, advice, sourceIds } =
    OXIMETER_GUIDE;
  return (
    <Screen title={title} listenText={[...steps, ...limits, advice].join(' ')}>
      <Card tone="blue">
        <OximeterPicture />
      </Card>
      <SectionHeader title="What to do" />
      <Card>
        <BulletList isNumbered items={steps} />
      </Card>
      <SectionHeader title="Know its limits" />
      <Card>
        <BulletList items={limits} />
      </Card>
      <Notice title={adviceTitle} message={advice} />
      <SectionHeader title="Sources" />
      <SourceList sourceIds={sourceIds} />
    </Screen>
  );
}
