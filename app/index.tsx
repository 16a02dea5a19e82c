import { Redirect } from 'expo-router';
import { useAppSelector } from '@/hooks/useAppStore';

export default function HomeRedirect() {
  const { user, hasExpired, pendingJoinCode } = useAppSelector((state) => state.session);
  if (!user) return <Redirect href={hasExpired ? '/sign-in' : '/welcome'} />;
  if (user.role === 'coach') return <Redirect href="/planning" />;
  return <Redirect href={pendingJoinCode ? '/join-studio' : '/schedule'} />;
}
