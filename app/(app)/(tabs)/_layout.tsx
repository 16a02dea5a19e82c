import { Tabs } from 'expo-router/js-tabs';
import { BottomTabs } from '@/components/ui/BottomTabs';
import { useAccount } from '@/hooks/useAccount';

export default function TabsLayout() {
  const { role } = useAccount().user;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabs {...props} />}>
      <Tabs.Protected guard={role === 'client'}>
        <Tabs.Screen name="schedule" />
        <Tabs.Screen name="shop" />
        <Tabs.Screen name="account" />
      </Tabs.Protected>
      <Tabs.Protected guard={role === 'coach'}>
        <Tabs.Screen name="planning" />
        <Tabs.Screen name="catalogue" />
        <Tabs.Screen name="clients" />
      </Tabs.Protected>
    </Tabs>
  );
}
