import { useState } from 'react';
import { Button } from '../common/Button';
import { SourceList } from '../common/SourceList';
import { ReviewNote } from '../learn/ReviewNote';

/** The review status, and the sources on request so that the page stays short. */
export function ContentReferences({ reviewedOn, sourceIds }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ReviewNote reviewedOn={reviewedOn} />
      <Button
        label={isExpanded ? 'Hide sources' : 'Show sources'}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        variant="text"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <SourceList sourceIds={sourceIds} />}
    </>
  );
}
