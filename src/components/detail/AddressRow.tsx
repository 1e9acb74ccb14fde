import { showToast } from '../../lib/toast';
import { useServices } from '../../services/services';
import { DetailRow } from '../DetailRow';

export function AddressRow({ address }: { address: string }) {
  const { copyText } = useServices();
  const copyAddress = () => {
    copyText(address);
    showToast({ message: 'Address copied' });
  };
  return (
    <DetailRow
      icon="map-marker-outline"
      label="Address"
      value={address}
      actionIcon="content-copy"
      accessibilityLabel={`Copy address: ${address}`}
      onPress={copyAddress}
    />
  );
}
