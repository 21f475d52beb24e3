import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { FoodList } from '../../components/food/FoodList';
import { ScanPrompt } from '../../components/food/ScanPrompt';
import { TextField } from '../../components/forms/TextField';
import { MascotWithSign } from '../../components/illustrations/MascotWithSign';
import { useDeleteFoodProduct } from '../../hooks/useDeleteFoodProduct';
import { useListFoodProductsQuery } from '../../store/foodApi';
import { formatFoodName, formatSodiumSummary } from '../../utils/formatFood';

const PAGE_SIZE = 15;

export function FoodHistoryScreen() {
  const [filter, setFilter] = useState({ searchText: '', limit: PAGE_SIZE });
  const query = useListFoodProductsQuery(filter);
  const deleteProduct = useDeleteFoodProduct();
  const handleSearch = searchText =>
    setFilter({ searchText, limit: PAGE_SIZE });
  const listenText = query.data?.products
    .map(
      product => `${formatFoodName(product)}: ${formatSodiumSummary(product)}.`,
    )
    .join(' ');

  const emptyState = filter.searchText ? (
    <EmptyState
      picture={<MascotWithSign icon="magnify" />}
      title="No saved food matches"
      message="Try part of its name or brand."
    >
      <Button
        label="Clear search"
        variant="tonal"
        onPress={() => handleSearch('')}
      />
    </EmptyState>
  ) : (
    <ScanPrompt title="No saved foods yet" />
  );
  return (
    <Screen title="Saved foods" listenText={listenText}>
      <TextField
        label="Search saved foods"
        isLabelHidden
        placeholder="Search"
        icon="magnify"
        autoCorrect={false}
        returnKeyType="search"
        value={filter.searchText}
        onChange={handleSearch}
      />
      <QueryView query={query}>
        {({ products }) =>
          products.length === 0 ? (
            emptyState
          ) : (
            <FoodList products={products} onDelete={deleteProduct} />
          )
        }
      </QueryView>
      {query.data?.hasMore && (
        <Button
          label="Show more"
          variant="tonal"
          onPress={() =>
            setFilter({ ...filter, limit: filter.limit + PAGE_SIZE })
          }
        />
      )}
    </Screen>
  );
}
