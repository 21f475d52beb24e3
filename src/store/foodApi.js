import {
  deleteFoodProduct,
  getFoodProduct,
  listFoodProducts,
  saveFoodName,
  saveFoodProduct,
  updateFoodProduct,
} from '../database/foodProductRepository';
import { lookUpFoodProduct } from '../services/lookUpFoodProduct';
import { baseApi } from './baseApi';
import { externalApi } from './externalApi';
import { invalidateWhenSettled } from './invalidateWhenSettled';

const TAGS = ['FoodProduct'];

export const {
  useGetFoodProductQuery,
  useListFoodProductsQuery,
  useMarkFoodProductScannedMutation,
  useSaveFoodNameMutation,
  useDeleteFoodProductMutation,
  useRestoreFoodProductMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getFoodProduct: build.query({
      query: barcode => services => getFoodProduct(services.database, barcode),
      providesTags: TAGS,
    }),
    listFoodProducts: build.query({
      query: filter => services => listFoodProducts(services.database, filter),
      providesTags: TAGS,
    }),
    markFoodProductScanned: build.mutation({
      query: barcode => services =>
        updateFoodProduct(services.database, barcode, {
          scannedAt: services.clock.getNow(),
        }),
      invalidatesTags: TAGS,
    }),
    saveFoodName: build.mutation({
      query: entry => services =>
        saveFoodName(services.database, entry, services.clock.getNow()),
      invalidatesTags: TAGS,
    }),
    deleteFoodProduct: build.mutation({
      query: barcode => services =>
        deleteFoodProduct(services.database, barcode),
      invalidatesTags: TAGS,
    }),
    restoreFoodProduct: build.mutation({
      query: product => services => saveFoodProduct(services.database, product),
      invalidatesTags: TAGS,
    }),
  }),
});

export const { useLookUpFoodProductQuery } = externalApi.injectEndpoints({
  endpoints: build => ({
    lookUpFoodProduct: build.query({
      query: barcode => services => lookUpFoodProduct(services, barcode),
      onQueryStarted: invalidateWhenSettled(TAGS),
      keepUnusedDataFor: 0,
    }),
  }),
});
