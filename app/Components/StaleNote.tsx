import { useMomentText } from '@Hooks/useMomentText';

import { LinkButton } from './Buttons';
import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';

interface StaleNoteProps {
  updatedAt: number;
  retry?: () => void;
}

export function StaleNote({ updatedAt, retry }: StaleNoteProps) {
  const momentText = useMomentText();
  return (
    <Row wrap gap={4}>
      <Icon name="time-outline" size={13} tone="warning" />
      <Label variant="fine" tone="warning">
        Updated {momentText(updatedAt)}
      </Label>
      {retry && <LinkButton title="Retry" onPress={retry} />}
    </Row>
  );
}
