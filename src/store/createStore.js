import { configureStore } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { externalApi } from './externalApi';
import { createReminderListener } from './reminderListener';

export function createStore(services) {
  return configureStore({
    reducer: {
      [baseApi.reducerPath]: baseApi.reducer,
      [externalApi.reducerPath]: externalApi.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // The state holds only RTK Query caches, and these checks scan all of it on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        baseApi.middleware,
        externalApi.middleware,
        createReminderListener(),
      ),
    // The default waits for an animation frame, which delays the response to a tap.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
