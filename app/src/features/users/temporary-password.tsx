import { useServerConfig } from '@/data/use-server-config';
import { Card } from '@/ui/card';
import { CopyButton } from '@/ui/copy-button';
import { Fact } from '@/ui/fact';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { IssuedPassword } from '@scheduling/domain/api/users';

export function TemporaryPassword({ user, temporaryPassword }: IssuedPassword) {
  const publicUrl = useServerConfig()?.publicUrl;
  return (
    <>
      <Notice
        tone="accent"
        message={`Pass this on to ${user.fullName} now. It is shown only once, and works for 7 days.`}
      />
      <Card>
        {publicUrl ? <Fact label="Sign in at" value={publicUrl} /> : null}
        <Fact label="Email" value={user.email} />
        <Column gap="none">
          <Text variant="small" color="muted">
            Temporary password
          </Text>
          <Text selectable variant="title">
            {temporaryPassword}
          </Text>
        </Column>
        <CopyButton label="Copy password" text={temporaryPassword} />
      </Card>
    </>
  );
}
