import { getSource } from '../../content/sources';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** Names the sources of a piece of content. A primary source opens in the browser. */
export function SourceList({ sourceIds }) {
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      {sourceIds
        .map(getSource)
        .map(({ id, name, description, url, isSecondary }) =>
          isSecondary ? (
            <ListRow
              key={id}
              title={name}
              subtitle={`${description} (secondary source)`}
            />
          ) : (
            <ListRow
              key={id}
              role="link"
              title={name}
              subtitle={description}
              trailing={<Icon name="open-in-new" />}
              onPress={() => openUrl(url)}
            />
          ),
        )}
    </ListCard>
  );
}
