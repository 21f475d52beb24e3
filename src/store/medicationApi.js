import {
  deleteMedication,
  getMedication,
  listMedications,
} from '../database/medicationRepository';
import { addMedication, changeMedication } from '../services/medications';
import { baseApi } from './baseApi';

export const medicationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMedications: build.query({
      query: () => services => listMedications(services.database),
      providesTags: ['Medication'],
    }),
    getMedication: build.query({
      query: medicationId => services =>
        getMedication(services.database, medicationId ?? null),
      providesTags: ['Medication'],
    }),
    addMedication: build.mutation({
      query: fields => services => addMedication(services, fields),
      invalidatesTags: ['Medication', 'Dose'],
    }),
    changeMedication: build.mutation({
      query:
        ({ medicationId, changes }) =>
        services =>
          changeMedication(services, medicationId, changes),
      invalidatesTags: ['Medication', 'Dose'],
    }),
    eraseMedication: build.mutation({
      query: medicationId => services =>
        deleteMedication(services.database, medicationId),
      invalidatesTags: ['Medication', 'Dose', 'MedicationUse'],
    }),
  }),
});

export const {
  useListMedicationsQuery,
  useGetMedicationQuery,
  useAddMedicationMutation,
  useChangeMedicationMutation,
  useEraseMedicationMutation,
} = medicationApi;
