import { getServerTime } from '../state/serverClock';
import { ApiError } from './api/ApiError';

const CODES_BY_PERMISSION = {
  undetermined: 'location_not_requested',
  denied: 'location_denied',
  blocked: 'location_blocked',
};

function createLocationError(code) {
  return new ApiError({ code, message: `The device gave no location fix: ${code}` });
}

/** True for the device's location errors and for the server's refusals of a fix. */
export function isLocationError({ code = '' }) {
  return code.startsWith('location_') || code === 'outside_new_zealand';
}

/** Returns a fresh `location` field for a request. It never opens the permission prompt. */
export async function getSpendLocation(locationAdapter) {
  // Checked first, because iOS reports the permission as denied while services are off.
  if (!(await locationAdapter.hasServicesEnabled())) {
    throw createLocationError('location_services_off');
  }
  const permission = await locationAdapter.getPermission();
  if (permission !== 'granted') throw createLocationError(CODES_BY_PERMISSION[permission]);

  const fix = await locationAdapter.getFix();
  if (fix === null) throw createLocationError('location_unavailable');

  // The server judges a fix's age by its own clock, which can differ from the device's.
  const fixAgeMs = Math.max(0, Date.now() - fix.timestamp);
  const fixTimestamp = new Date(getServerTime() - fixAgeMs).toISOString();
  return { lat: fix.lat, lng: fix.lng, mocked: fix.mocked, fixTimestamp };
}
