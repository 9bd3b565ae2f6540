import { RowGroup, Section } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import type { Qualification } from '@scheduling/domain/api/qualifications';

import { QualificationRow } from './qualification-row';

export function OwnQualifications({ qualifications }: { qualifications: Qualification[] }) {
  const latestQualifications = qualifications.filter(({ isRenewed }) => !isRenewed);
  return (
    <Section title="Qualifications">
      <RowGroup>
        {latestQualifications.map((qualification) => (
          <QualificationRow key={qualification.id} qualification={qualification} />
        ))}
        {qualifications.length === 0 && (
          <ListRow title="None yet" subtitle="Your manager records them from your documents." />
        )}
      </RowGroup>
    </Section>
  );
}
