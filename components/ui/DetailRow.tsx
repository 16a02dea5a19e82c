import { View } from 'react-native';
import { AppText } from './AppText';

/** A label and its value on one line of a summary card. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row justify-between gap-4">
      <AppText color="textMuted" className="max-w-[55%]">
        {label}
      </AppText>
      <AppText variant="label" className="flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}
