import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { usePagedQuery } from '@/data/use-paged-query';
import { ActionButton } from '@/ui/action-button';
import { Choice, toOptions } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { SearchInput } from '@/ui/form/search-input';
import { ListRow } from '@/ui/list-row';
import { goBack } from '@/ui/navigation/navigate';
import { QueryList } from '@/ui/screen/query-list';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import { offerEndpoints } from '@scheduling/domain/api/offers';

const explanationByKind = {
  handover:
    'A colleague takes this shift. It stays yours until they accept and a manager approves.',
  swap: 'A colleague offers one of their shifts in return. You can withdraw until a manager approves.',
};

export function ExchangeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [kind, setKind] = useState<keyof typeof explanationByKind>('handover');
  const [search, setSearch] = useState('');
  const query = usePagedQuery(offerEndpoints.listEligibleColleagues, { id, search });

  return (
    <Screen title="Hand over or swap">
      <QueryList
        query={query}
        items={query.data}
        header={
          <>
            <Choice
              label="Kind"
              options={toOptions({ handover: 'Hand over', swap: 'Swap' })}
              value={kind}
              onChange={setKind}
            />
            <Text variant="small" color="muted">
              {explanationByKind[kind]}
            </Text>
            <SearchInput label="Search colleagues" onSearch={setSearch} />
          </>
        }
        renderItem={({ id: userId, fullName }) => (
          <ListRow
            title={fullName}
            trailing={
              <ActionButton
                label="Ask"
                accessibilityLabel={`Ask ${fullName}`}
                endpoint={offerEndpoints.proposeExchange}
                input={{ id, kind, userId }}
                successMessage={`${fullName} has been asked`}
                onSuccess={goBack}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title={search ? 'Nobody matches' : 'Nobody can take this shift'}
            message="Your manager can help."
          />
        }
      />
    </Screen>
  );
}
