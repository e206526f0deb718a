import { format } from 'date-fns';
import { useEffect, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { BackendAddress } from '@dev/backend/addresses';
import { type CaughtMail, fetchInbox, findLoginCode } from '@dev/backend/inbox';
import { TEST_LOGINS } from '@dev/seed/testLogins';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MAIL_COUNT = 3;

export function InboxPanel({ address }: { address: BackendAddress }) {
  const [mails, setMails] = useState<CaughtMail[]>([]);
  useEffect(() => {
    const timer = setInterval(() => fetchInbox(address).then(setMails, () => setMails([])), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [address]);

  return (
    <Card title="Mail inbox">
      {TEST_LOGINS.map(({ email, description }) => (
        <AppText
          key={email}
          variant="caption"
          color="textSecondary"
          selectable
        >{`${email}: ${description}`}</AppText>
      ))}
      {mails.slice(0, VISIBLE_MAIL_COUNT).map((mail) => (
        <ListRow
          key={mail.receivedAt + mail.to}
          label={mail.to}
          description={format(mail.receivedAt, 'HH:mm:ss')}
          accessory={
            <AppText variant="figure" color="accent" selectable>
              {findLoginCode(mail)}
            </AppText>
          }
        />
      ))}
    </Card>
  );
}
