import { useMomentText } from '@Hooks/useMomentText';

import { LinkButton } from './Buttons';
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
      <Label variant="caption" tone="muted">
        Updated {momentText(updatedAt)}
      </Label>
      {retry && <LinkButton title="Retry" onPress={retry} />}
    </Row>
  );
}
