import type { AssetKind } from '@morning-board/contract';

import { Label } from '@Components/Label';

import { type Change, describeChange } from './figures';

interface ChangeLineProps {
  change: Change;
  kind: AssetKind;
  period?: string;
}

export function ChangeLine({ change, kind, period }: ChangeLineProps) {
  const described = describeChange(change, kind);
  return (
    <Label variant={described ? 'strong' : 'body'} tone={described?.tone ?? 'muted'}>
      {described?.full ?? 'Change unknown'}
      {period && <Label tone="muted"> {period}</Label>}
    </Label>
  );
}
