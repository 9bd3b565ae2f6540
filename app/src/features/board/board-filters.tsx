import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { Choice, toOptions } from '@/ui/choice';
import { PickerButton } from '@/ui/form/input';
import { SearchInput } from '@/ui/form/search-input';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Dialog } from '@/ui/overlay/dialog';
import { Stepper } from '@/ui/stepper';
import { spacing } from '@/ui/theme';
import { addDays } from '@scheduling/domain/time/calendar';

import { SiteList } from '../sites/site-list';
import type { SiteOption } from '../sites/site-options';

import { setBoardView, useBoardView } from './board-view';

const setSearch = (search: string) => setBoardView({ search });

export function BoardFilters() {
  const { by, scope } = useBoardView();
  const stepPeriod = (step: number) =>
    setBoardView({ date: addDays(step < 0 ? scope.fromDate : scope.untilDate, step) });
  return (
    <Row gap="md" wrap style={styles.filters}>
      <Row gap="none">
        <Stepper unit="period" onStep={stepPeriod} />
        <Button label="Today" variant="plain" onPress={() => setBoardView({ date: undefined })} />
      </Row>
      <SpanChoice />
      <Choice
        label="Rows"
        options={toOptions({ person: 'By person', site: 'By site' })}
        value={by}
        onChange={(value) => setBoardView({ by: value })}
      />
      <View style={styles.input}>
        <SiteFilter />
      </View>
      <View style={styles.input}>
        <SearchInput label="Search the rows" onSearch={setSearch} />
      </View>
    </Row>
  );
}

export function SpanChoice() {
  const { span } = useBoardView();
  return (
    <Choice
      label="Period"
      options={toOptions({ week: 'Week', month: 'Month' })}
      value={span}
      onChange={(value) => setBoardView({ span: value })}
    />
  );
}

export function SiteFilter() {
  const { site: shownSite } = useBoardView();
  const [isOpen, setIsOpen] = useState(false);

  function showSite(site: SiteOption | undefined) {
    setBoardView({ site });
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label="Shown sites"
        text={shownSite?.name ?? 'All sites'}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Shown sites" hasScrollableContent onClose={() => setIsOpen(false)}>
          <SiteList
            renderSite={(site) => (
              <ListRow title={site.name} subtitle={site.address} onPress={() => showSite(site)} />
            )}
          >
            <Button label="All sites" onPress={() => showSite(undefined)} />
          </SiteList>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    rowGap: spacing.sm,
  },
  input: { flexGrow: 1, flexBasis: 160, maxWidth: 320 },
});
