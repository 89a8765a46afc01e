import {ASSISTANT_TIMEOUT_MS} from '@stublight/domain/assistant/assistantTimeouts';
import type {
  ArtistBio,
  BioRequest,
} from '@stublight/domain/assistant/bioSchemas';
import {api} from '../../store/api';
import {writeCachedBio} from './bioCache';

export const {useRequestBioMutation} = api.injectEndpoints({
  endpoints: builder => ({
    requestBio: builder.mutation<ArtistBio, BioRequest>({
      query: body => ({
        path: '/assistant/bios',
        method: 'POST',
        body,
        timeoutMs: ASSISTANT_TIMEOUT_MS,
      }),
      async transformResponse(bio: ArtistBio, _meta, {artistName}) {
        await writeCachedBio(artistName, bio);
        return bio;
      },
    }),
  }),
});
