import { PillButton } from '@Components/Buttons';
import { Label } from '@Components/Label';
import { deleteData } from '@Services/deleteData';
import { closeSheet } from '@Services/sheets';

export const DeleteConfirmation = () => (
  <>
    <Label variant="subtitle" role="heading">
      Delete all your data?
    </Label>
    <Label tone="muted" style={{ marginBottom: 8 }}>
      Your places, assets, drive history, settings, saved cards and reminder will be erased. This
      cannot be undone.
    </Label>
    <PillButton
      testID="confirm-delete"
      kind="danger"
      title="Delete everything"
      onPress={deleteData}
    />
    <PillButton kind="plain" title="Cancel" onPress={closeSheet} />
  </>
);
