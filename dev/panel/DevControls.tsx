import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatters } from '@/hooks/useFormatters';
import { devApiUrl, getDevNow } from '../devServer';
import { setFakeOutcome } from '../fakeBilling';
import { Outbox } from './Outbox';
import { callDevServer, useDevState } from './useDevState';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_STEPS = [
  { label: '+5 min', durationMs: 5 * MINUTE_MS },
  { label: '+1 hour', durationMs: 60 * MINUTE_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+1 week', durationMs: 7 * DAY_MS },
  { label: '+31 days', durationMs: 31 * DAY_MS },
];
const OUTCOMES = [
  { label: 'By test card', outcome: null },
  { label: 'Succeed', outcome: 'succeed' },
  { label: 'Decline', outcome: 'decline' },
  { label: 'Time out', outcome: 'time_out' },
  { label: 'Fail renewals', outcome: 'fail_renewal' },
] as const;

export function DevControls() {
  const { formatDate, formatTime } = useFormatters();
  const { state, errorMessage, applyChange } = useDevState();
  const setClock = (timeMs: number) =>
    applyChange(callDevServer('PUT', '/clock', { now: new Date(timeMs) }));
  const clockText = state && `: ${formatDate(state.now, 'long')}, ${formatTime(state.now)}`;

  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <SectionTitle title={`Clock${clockText ?? ''}`} />
      <View className="flex-row flex-wrap gap-2">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <Button
            key={label}
            variant="secondary"
            size="small"
            label={label}
            onPress={() => setClock(getDevNow().getTime() + durationMs)}
          />
        ))}
        <Button
          variant="secondary"
          size="small"
          label="Real time"
          onPress={() => setClock(Date.now())}
        />
      </View>
      <SectionTitle title="Card charges" />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {OUTCOMES.map(({ label, outcome }) => (
          <Chip
            key={label}
            label={label}
            isSelected={state?.outcome === outcome}
            onPress={() => void applyChange(setFakeOutcome(devApiUrl, outcome))}
          />
        ))}
      </View>
      <Button
        className="mt-2"
        icon="play"
        label="Run due jobs"
        onPress={() => applyChange(callDevServer('POST', '/jobs/run'))}
      />
      <Outbox />
    </>
  );
}
