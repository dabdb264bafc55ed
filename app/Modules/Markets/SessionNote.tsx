import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';

import type { QuoteText } from './wording';

export const SessionNote = ({ text: { session, isOpen } }: { text: QuoteText }) => (
  <Row wrap gap={4}>
    {isOpen && <Icon name="ellipse" size={9} tone="up" />}
    <Label variant="fine" tone="muted">
      {session}
    </Label>
  </Row>
);
