import { AppButton } from '@/components/AppButton';
import { useConnect } from '@/contexts/ConnectProvider';

export function AllowAccessButton() {
  const { connect, isConnecting } = useConnect();
  return (
    <AppButton
      isCompact
      variant="secondary"
      label="Allow access"
      isDisabled={isConnecting}
      onPress={connect}
    />
  );
}
