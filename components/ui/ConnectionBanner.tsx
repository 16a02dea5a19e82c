import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ConnectionBanner({ message }: { message: string }) {
  return (
    <View className="mx-5 mt-4 flex-row items-center gap-3 rounded-field bg-inverse px-3.5 py-2.5">
      <Icon name="wifi-off" size={18} color="onInverse" />
      <AppText
        role="alert"
        variant="caption"
        weight="semibold"
        color="onInverse"
        className="flex-1"
      >
        {message}
      </AppText>
    </View>
  );
}
