import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useIsWideWindow } from '@/ui/navigation/placement';
import { MORE_TAB_NAME, type Tab } from '@/ui/navigation/tab';
import { TabNavigator } from '@/ui/navigation/tab-navigator';
import { Screen } from '@/ui/screen/screen';
import { ScrollBody } from '@/ui/screen/scroll-body';

import { usePendingReviewCount } from '../attention/use-pending-review-count';

const managerTabs: Tab[] = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'plan', label: 'Plan', icon: CalendarRange, isSecondary: true },
  { name: 'shifts', label: 'Shifts', icon: CalendarClock },
  { name: 'employees', label: 'Employees', icon: Users },
  { name: 'review', label: 'Review', icon: FileCheck },
  { name: 'sites', label: 'Sites', icon: MapPin, isSecondary: true },
  { name: 'expiring', label: 'Expiring', icon: ShieldAlert, isSecondary: true },
  { name: 'import', label: 'Import', icon: FileSpreadsheet, isSecondary: true },
  { name: 'reports', label: 'Reports', icon: ChartColumn, isSecondary: true },
  { name: 'settings', label: 'Settings', icon: Settings, isSecondary: true },
  { name: 'profile', label: 'Profile', icon: UserRound, isSecondary: true },
  { name: MORE_TAB_NAME, label: 'More', icon: Ellipsis },
];

export function ManagerTabs() {
  const count = usePendingReviewCount();
  const tabs = managerTabs.map((tab) => (tab.name === 'review' ? { ...tab, count } : tab));
  return <TabNavigator tabs={tabs} hasSideRail={useIsWideWindow()} />;
}

/** The tabs that a phone's tab bar has no room for. */
export function MoreScreen() {
  const secondaryTabs = managerTabs.filter((tab) => tab.isSecondary);
  return (
    <Screen title="More">
      <ScrollBody>
        <RowGroup>
          {secondaryTabs.map(({ name, label, icon }) => (
            <ListRow
              key={name}
              title={label}
              icon={icon}
              onPress={() => router.navigate(`/manage/${name}`)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
