import { View } from 'react-native';
import { cardShadow } from '@/constants/theme';
import { AppText } from './AppText';

/** One figure. Tiles share the width of a row. */
export function StatTile(props: { value: string; label: string; isCentered?: boolean }) {
  return (
    <View
      accessible
      className={`flex-1 rounded-card bg-surface py-3 ${props.isCentered ? 'items-center px-2' : 'px-4'}`}
      style={cardShadow}
    >
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {props.value}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {props.label}
      </AppText>
    </View>
  );
}
