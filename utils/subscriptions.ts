type Subscription = { status: string; pauses: { lastDay: string; hasStarted: boolean }[] };

export function hasEnded({ status }: Subscription): boolean {
  return status === 'cancelled' || status === 'expired';
}

export function findRunningPause({ pauses }: Subscription) {
  return pauses.find((pause) => pause.hasStarted);
}
