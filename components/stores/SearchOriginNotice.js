import { Notice } from '../ui';

const NOTICES = {
  locating: { icon: 'crosshairs', title: 'Finding where you are…' },
  needsPermission: {
    icon: 'crosshairs-gps',
    title: 'See the nearest stores first',
    message: 'Use your location, or type a town above.',
    actionLabel: 'Use my location',
  },
  blocked: {
    icon: 'crosshairs-off',
    title: 'Location is off for Fantail',
    message: 'Type a town above, or allow location in your phone’s settings.',
    actionLabel: 'Open settings',
  },
  servicesOff: {
    icon: 'crosshairs-off',
    title: 'Location is off on this phone',
    message: 'Type a town above, or turn location on and try again.',
    actionLabel: 'Try again',
  },
  noFix: {
    icon: 'crosshairs-question',
    title: 'We couldn’t find where you are',
    message: 'Type a town above, or try again.',
    actionLabel: 'Try again',
  },
};

/** Says why the stores are not in order of distance. `status` is that of useSearchOrigin. */
export default function SearchOriginNotice({ status, onRequestOrigin }) {
  const { actionLabel, ...noticeProps } = NOTICES[status];

  return (
    <Notice
      tone="accent"
      action={actionLabel && { label: actionLabel, onPress: onRequestOrigin }}
      {...noticeProps}
    />
  );
}
