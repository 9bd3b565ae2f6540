import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserRound from 'lucide-react-native/icons/user-round';

import { useDeviceTime } from '@/data/device-time';
import { TabNavigator } from '@/ui/navigation/tab-navigator';
import { getMonthOfDate } from '@scheduling/domain/time/calendar';

import { useMonthShifts, useOpenShifts } from '../shifts/employee/shift-queries';

export function EmployeeTabs() {
  const { openShifts } = useOpenShifts();
  // Loaded before its tab is first opened, so that the month is there offline.
  useMonthShifts(getMonthOfDate(useDeviceTime().today));

  return (
    <TabNavigator
      tabs={[
        { name: 'index', label: 'Dashboard', icon: House },
        { name: 'open-shifts', label: 'Open shifts', icon: ListChecks, count: openShifts?.length },
        { name: 'month', label: 'Month', icon: CalendarDays },
        { name: 'documents', label: 'Documents', icon: FileText },
        { name: 'profile', label: 'Profile', icon: UserRound },
      ]}
    />
  );
}
