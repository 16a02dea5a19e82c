import { nativeAdapters } from '@/nativeAdapters';
import { api } from '@/services/api/generated';
import { createStore } from '@/store/createStore';
import { applySpots } from '@/store/liveSpots';

const SCHEDULE = {
  items: [
    { id: 'first', bookedCount: 0, spotsLeft: 10 },
    { id: 'second', bookedCount: 0, spotsLeft: 10 },
  ],
  nextCursor: null,
};
const SPOTS = { eventId: 'first', bookedCount: 1, spotsLeft: 9 };

async function createScheduleStore() {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(SCHEDULE));
  const { store, restored } = createStore({
    ...nativeAdapters,
    apiUrl: 'http://rondo.test',
    files: { ...nativeAdapters.files, deleteSharedFiles: jest.fn() },
  });
  await restored;
  return {
    store,
    loadSchedule: () => store.dispatch(api.endpoints.listEvents.initiate({})),
    getEvents: () => api.endpoints.listEvents.select({})(store.getState()).data!.items,
  };
}

test('a spots update keeps the identity of the other rows', async () => {
  const { store, loadSchedule, getEvents } = await createScheduleStore();
  await loadSchedule();
  const [, otherEvent] = getEvents();

  store.dispatch(applySpots([SPOTS]));

  expect(getEvents()[0]).toMatchObject({ bookedCount: 1, spotsLeft: 9 });
  expect(getEvents()[1]).toBe(otherEvent);
});

test('a response that was in flight does not undo a spots update', async () => {
  const { store, loadSchedule, getEvents } = await createScheduleStore();
  const request = loadSchedule();

  store.dispatch(applySpots([SPOTS]));
  await request;

  expect(getEvents()[0]!.spotsLeft).toBe(9);
});
