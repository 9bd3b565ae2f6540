import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { useApiQuery } from '@/data/use-api-query';
import { RowGroup, Section } from '@/ui/card';
import { LinkRow } from '@/ui/navigation/link-row';
import { Text } from '@/ui/text';
import { qualificationEndpoints } from '@scheduling/domain/api/qualifications';

import { QualificationRow } from './qualification-row';

export function UserQualifications({ userId }: { userId: string }) {
  const { data: qualifications = [] } = useApiQuery(qualificationEndpoints.listQualifications, {
    id: userId,
  });
  const path = `/manage/employee/${userId}/qualification`;
  return (
    <Section title="Qualifications">
      <RowGroup>
        {qualifications.map((qualification) => (
          <QualificationRow
            key={qualification.id}
            qualification={qualification}
            onPress={() => router.push(`${path}/${qualification.id}`)}
          >
            <Text variant="small" color="muted">
              Recorded by {qualification.recordedByName}
            </Text>
          </QualificationRow>
        ))}
        <LinkRow title="Add qualification" icon={Plus} href={`${path}/new`} />
      </RowGroup>
    </Section>
  );
}
