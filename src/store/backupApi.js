import { shareBackup } from '../services/backup';
import { externalApi } from './externalApi';
import { invalidateWhenSettled } from './invalidateWhenSettled';

export const { useShareBackupMutation } = externalApi.injectEndpoints({
  endpoints: build => ({
    shareBackup: build.mutation({
      query: () => shareBackup,
      onQueryStarted: invalidateWhenSettled(['Preferences']),
    }),
  }),
});
