import { NONE_RECORDED } from '../../content/summary';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';

/** A heading with `children`, or with "None recorded" when `isEmpty`. */
export function SummarySection({ title, isEmpty, children }) {
  return (
    <>
      <SectionHeader title={title} />
      {isEmpty ? (
        <Card>
          <AppText variant="secondary">{NONE_RECORDED}</AppText>
        </Card>
      ) : (
        children
      )}
    </>
  );
}
