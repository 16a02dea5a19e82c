import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

type Props<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Switches between views. It sits in a header. */
export function SegmentedControl<Value extends string>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-full bg-headerControl p-1">
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          hitSlop={{ top: 4, bottom: 4 }}
          onPress={() => onChange(option.value)}
          className={`min-h-[36px] min-w-[44px] flex-auto items-center justify-center rounded-full px-2 active:opacity-70 ${option.value === value ? 'bg-headerActive' : 'bg-headerControl'}`}
        >
          <AppText
            variant="label"
            color={option.value === value ? 'onHeaderActive' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
