import { api, type EventResponse } from '@/services/api/generated';
import type { EventSpots } from '@/services/live/connection';
import type { AppThunk } from './createStore';

function writeSpots(event: EventResponse, updates: EventSpots[]) {
  const spots = updates.find(({ eventId }) => eventId === event.id);
  if (!spots) return;
  event.bookedCount = spots.bookedCount;
  event.spotsLeft = spots.spotsLeft;
}

/** Patches every cached copy of the events. Other rows keep their identity and do not render. */
export const applySpots =
  (updates: EventSpots[]): AppThunk =>
  (dispatch, getState) => {
    // A response in flight may predate the update, so the patch is applied again once it lands.
    function applyPatch(patch: AppThunk<unknown>, runningQuery: PromiseLike<unknown> | undefined) {
      dispatch(patch);
      void runningQuery?.then(() => dispatch(patch));
    }

    for (const listArg of api.util.selectCachedArgsForQuery(getState(), 'listEvents')) {
      applyPatch(
        api.util.updateQueryData('listEvents', listArg, ({ items }) => {
          for (const event of items) writeSpots(event, updates);
        }),
        dispatch(api.util.getRunningQueryThunk('listEvents', listArg)),
      );
    }
    for (const { eventId } of updates) {
      applyPatch(
        api.util.updateQueryData('getEvent', { eventId }, (event) => writeSpots(event, updates)),
        dispatch(api.util.getRunningQueryThunk('getEvent', { eventId })),
      );
    }
  };
