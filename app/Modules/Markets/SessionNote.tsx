import type { Quote } from '@morning-board/contract';

import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Tag } from '@Components/Tag';
import { useMomentText } from '@Hooks/useMomentText';
import { useNow } from '@Hooks/useNow';

import { isDelayed, sessionOf } from './rules';

/** Open or Closed, and the Delayed tag. A stale quote cannot vouch for the market's state. */
export function SessionNote({ quote, stale }: { quote: Quote; stale: boolean }) {
  const now = useNow();
  const momentText = useMomentText();
  const session = stale ? undefined : sessionOf(quote, now);
  const delayed = isDelayed(quote, now);
  if (!session && !delayed) return null;
  return (
    <Row wrap gap={6}>
      {delayed && <Tag text="Delayed" tone="warning" />}
      {session?.open && <Icon name="ellipse" size={9} tone="up" />}
      {session && (
        <Label variant="caption" tone="muted">
          {session.open ? 'Open' : 'Closed'}
          {!session.open && session.until && ` · opens ${momentText(session.until)}`}
        </Label>
      )}
    </Row>
  );
}
