import {
  deleteAppointment,
  findPrep,
  getAppointment,
  listAppointmentsByDateRange,
  saveAppointment,
  updatePrep,
} from '../database/appointmentRepository';
import { upsertQuestion } from '../domain/appointments';
import { getLocalDate } from '../domain/dates';
import { baseApi } from './baseApi';

export const {
  useGetAppointmentQuery,
  useListAppointmentsQuery,
  useFindPrepQuery,
  useSaveAppointmentMutation,
  useDeleteAppointmentMutation,
  useSaveQuestionMutation,
  useDeleteQuestionMutation,
  useSavePrepNotesMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getAppointment: build.query({
      query: appointmentId => services =>
        getAppointment(services.database, appointmentId),
      providesTags: ['Appointment'],
    }),
    listAppointments: build.query({
      query: range => services =>
        listAppointmentsByDateRange(services.database, range),
      providesTags: ['Appointment'],
    }),
    findPrep: build.query({
      query: criteria => services => findPrep(services.database, criteria),
      providesTags: ['Appointment'],
    }),
    saveAppointment: build.mutation({
      query:
        appointment =>
        ({ database, ids, clock }) =>
          saveAppointment(
            database,
            { ...appointment, id: appointment.id ?? ids.createId() },
            getLocalDate(clock.getNow()),
          ),
      invalidatesTags: ['Appointment'],
    }),
    deleteAppointment: build.mutation({
      query: appointmentId => services =>
        deleteAppointment(services.database, appointmentId),
      invalidatesTags: ['Appointment'],
    }),
    saveQuestion: build.mutation({
      query:
        ({ appointmentId, question, index }) =>
        ({ database, ids }) =>
          updatePrep(database, appointmentId, ({ questions }) => ({
            questions: upsertQuestion(
              questions,
              { id: ids.createId(), isAsked: false, ...question },
              index,
            ),
          })),
      invalidatesTags: ['Appointment'],
    }),
    deleteQuestion: build.mutation({
      query:
        ({ appointmentId, questionId }) =>
        ({ database }) =>
          updatePrep(database, appointmentId, ({ questions }) => ({
            questions: questions.filter(({ id }) => id !== questionId),
          })),
      invalidatesTags: ['Appointment'],
    }),
    savePrepNotes: build.mutation({
      query:
        ({ appointmentId, notes }) =>
        ({ database }) =>
          updatePrep(database, appointmentId, () => ({ notes })),
      invalidatesTags: ['Appointment'],
    }),
  }),
});
