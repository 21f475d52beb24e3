import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';

/** The loaded pages of an infinite `query`, as one `Row` for each entry. */
export function HistoryList({ query, Row }) {
  const entries = query.data.pages.flatMap(page => page.entries);
  return (
    <>
      <SectionHeader title="History" />
      <ListCard>
        {entries.map(entry => (
          <Row key={entry.id} entry={entry} />
        ))}
      </ListCard>
      {query.hasNextPage && (
        <Button
          label="Show older"
          icon="history"
          variant="outlined"
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
