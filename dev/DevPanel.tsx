import { useState } from 'react';
import { Platform, Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { DevControls } from './panel/DevControls';

// Screenshots and browser tests set this flag.
const isHidden = Platform.OS === 'web' && localStorage.getItem('isDevPanelHidden') !== null;

/** A tab on the screen's edge that opens the dev server's controls. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  if (isHidden) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer tools"
        hitSlop={{ left: 12 }}
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-[38%] h-12 w-5 items-center justify-center rounded-l-xl bg-inverse opacity-60 active:opacity-100"
      >
        <Icon name="tool" size={12} color="onInverse" />
      </Pressable>
      <Sheet title="Developer tools" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DevControls />
      </Sheet>
    </>
  );
}
