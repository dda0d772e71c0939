import { useRouter } from 'expo-router';

import { saveGpsPlace } from '@/actions/places';
import { useServices } from '@/hooks/useServices';

import { DeviceLocationButton } from './DeviceLocationButton';

/** Saves the device's position as the active place, or opens the form with the reason it cannot. */
export function AddGpsPlaceButton({ variant }: { variant: 'primary' | 'secondary' }) {
  const router = useRouter();
  const services = useServices();

  return (
    <DeviceLocationButton
      variant={variant}
      onFix={(fix) => saveGpsPlace(services, fix)}
      onFailure={(failure) => router.push({ pathname: '/places/new', params: { failure } })}
    />
  );
}
