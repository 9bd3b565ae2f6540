import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  type CalendarDate,
  getToday,
  MILLISECONDS_PER_MINUTE,
} from '@scheduling/domain/time/calendar';

import type { Clock } from '../ports';

import { useServices } from './services';

interface DeviceTime {
  now: Date;
  zone: string;
  today: CalendarDate;
}

const DeviceTimeContext = createContext<DeviceTime | null>(null);

function readDeviceTime(clock: Clock): DeviceTime {
  const now = clock.now();
  // The zone is passed on by name: after a change, Hermes's Date keeps the old offset.
  const zone = clock.getTimeZone();
  return { now, zone, today: getToday(now, zone) };
}

/** Updates on each full minute and on return to the foreground, so days roll over on screen. */
export function DeviceTimeProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [time, setTime] = useState(() => readDeviceTime(clock));

  useEffect(() => {
    const updateTime = () => setTime(readDeviceTime(clock));
    const timer = setTimeout(
      updateTime,
      MILLISECONDS_PER_MINUTE - (time.now.getTime() % MILLISECONDS_PER_MINUTE),
    );
    const appState = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [clock, time]);

  return <DeviceTimeContext value={time}>{children}</DeviceTimeContext>;
}

export function useDeviceTime(): DeviceTime {
  const time = use(DeviceTimeContext);
  if (!time) throw new Error('useDeviceTime was called outside DeviceTimeProvider');
  return time;
}
