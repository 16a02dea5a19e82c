import { createClient, createCoach, createEvent, type Account, type Coach } from './factories';

export function bookAsCoach(coach: Coach, client: Account, event: { id: string }) {
  return coach.api.post('/bookings', {
    eventId: event.id,
    clientId: client.user.id,
    complimentary: true,
  });
}

/** A studio with one client and one class, today at 18:30. */
export async function createStudioWithClass() {
  const coach = await createCoach();
  return { coach, client: await createClient(coach), event: await createEvent(coach) };
}

/** The coach's booking also leaves one notification in the client's inbox. */
export async function createBookedClass() {
  const { coach, client, event } = await createStudioWithClass();
  return { coach, client, event, booking: await bookAsCoach(coach, client, event) };
}
