import { MESSAGES } from '@smart-cable/contract';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState, ErrorState, LoadingState } from '../States';

/** What stands in for the cards. A list that could not be fetched is not an empty one. */
export function NoDevices({ listed, error, retrying, onRetry, onAdd }) {
  if (!listed && !error) return <LoadingState label="Loading your devices" />;
  return (
    <Card>
      {listed ? (
        <EmptyState
          icon={PlugZap}
          title={MESSAGES.noDevices}
          message="Scan the QR code on its label, or type the code printed under it."
        >
          <Button label="Add device" onPress={onAdd} />
        </EmptyState>
      ) : (
        <ErrorState
          title={error.message}
          message="Your devices could not be loaded. The app keeps trying."
          busy={retrying}
          onRetry={onRetry}
        />
      )}
    </Card>
  );
}
