import {
  useDeleteFoodProductMutation,
  useRestoreFoodProductMutation,
} from '../store/foodApi';
import { useRecordAction } from './useRecordAction';

/** Returns `deleteProduct(product)`, which offers Undo and resolves to true after the deletion. */
export function useDeleteFoodProduct() {
  const recordAction = useRecordAction();
  const [deleteFoodProduct] = useDeleteFoodProductMutation();
  const [restoreFoodProduct] = useRestoreFoodProductMutation();
  return product =>
    recordAction({
      write: () => deleteFoodProduct(product.barcode).unwrap(),
      message: 'The food was deleted.',
      undo: () => restoreFoodProduct(product).unwrap(),
    });
}
