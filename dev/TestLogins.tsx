import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useSignInMutation } from '@/services/api/generated';
import { startSession } from '@/store/sessionThunks';
import { TEST_ACCOUNTS, TEST_PASSWORD } from './testAccounts';

export function TestLogins() {
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const [signInAs] = useWriteAction(async (email: string) => {
    const session = await signIn({ signInRequest: { email, password: TEST_PASSWORD } }).unwrap();
    await dispatch(startSession(session));
  });

  return (
    <View className="gap-2 rounded-card border border-dashed border-fieldBorder p-4">
      <AppText variant="caption" weight="semibold" color="textMuted">
        Test logins (development only)
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {Object.values(TEST_ACCOUNTS).map(({ email, label }) => (
          <Button
            key={email}
            variant="secondary"
            size="small"
            label={label}
            onPress={() => signInAs(email)}
          />
        ))}
      </View>
    </View>
  );
}
