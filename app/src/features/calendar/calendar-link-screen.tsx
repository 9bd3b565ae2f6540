import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { Linking } from 'react-native';

import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { CopyButton } from '@/ui/copy-button';
import { Fact } from '@/ui/fact';
import { Notice } from '@/ui/notice';
import { showToast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { Text } from '@/ui/text';
import { calendarEndpoints } from '@scheduling/domain/api/calendar';

const ENDING_CONFIRMATION = {
  title: 'End your current link?',
  message: 'Calendars that use it stop getting your shifts.',
};

export function CalendarLinkScreen() {
  const query = useApiQuery(calendarEndpoints.getCalendarLink, {});
  const [url, setUrl] = useState<string>();
  return (
    <Screen title="Calendar link">
      <QueryBody query={query}>
        {({ createdAt }) => (
          <>
            <Text>
              See your shifts in your own calendar. A calendar can take a day to show a change, so
              rely on this app for anything urgent.
            </Text>
            {url ? (
              <NewLink url={url} />
            ) : (
              <>
                {createdAt ? <Notice tone="accent" message="You have an active link." /> : null}
                <ActionButton
                  label={createdAt ? 'Make a new link' : 'Make my link'}
                  variant="primary"
                  endpoint={calendarEndpoints.createCalendarLink}
                  input={{}}
                  confirmation={createdAt ? ENDING_CONFIRMATION : undefined}
                  onSuccess={(link) => setUrl(link.url)}
                />
              </>
            )}
            {createdAt ? (
              <ActionButton
                label="End link"
                variant="danger"
                endpoint={calendarEndpoints.revokeCalendarLink}
                input={{}}
                confirmation={ENDING_CONFIRMATION}
                onSuccess={() => setUrl(undefined)}
              />
            ) : null}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function NewLink({ url }: { url: string }) {
  const openCalendar = () =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast('Copy the link, and add it in your calendar under "From URL".'),
    );
  return (
    <Card>
      <Fact label="Shown only once. Anybody who has it can see your shifts." value={url} />
      <Button
        label="Add to my calendar"
        icon={CalendarPlus}
        variant="primary"
        onPress={openCalendar}
      />
      <CopyButton label="Copy link" text={url} />
    </Card>
  );
}
