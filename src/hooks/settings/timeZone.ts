import { useEffect } from 'react';

import { useCalendars } from 'expo-localization';

import { useMeQuery, useTimeZoneMutation } from './me';

/** Keeps the user's time zone equal to the device's, so that recaps arrive at local time after travel. */
export function useTimeZoneSync(): void {
  const deviceTimeZone = useCalendars()[0].timeZone;
  const { data: user, dataUpdatedAt } = useMeQuery();
  const { mutate: updateTimeZone } = useTimeZoneMutation();
  const isOutdated = user !== undefined && user.time_zone !== deviceTimeZone;

  // dataUpdatedAt repeats a failed update after the next refetch of the user.
  useEffect(() => {
    if (isOutdated && deviceTimeZone) updateTimeZone(deviceTimeZone);
  }, [isOutdated, deviceTimeZone, dataUpdatedAt, updateTimeZone]);
}
