import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { Label } from '@Components/Label';
import { CARD_PADDING, RADIUS } from '@Constants/metrics';
import { TEXT_VARIANTS } from '@Constants/typography';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { backendAddress } from '@Services/Backend/address';
import { announce } from '@Services/Device/announce';

import { connect } from './connect';

const LABEL = 'Server address';
const MAX_LENGTH = 300;

export function AddressForm({ onConnected }: { onConnected?: () => void }) {
  const styles = useStyles();
  const [text, setText] = useState(() => backendAddress() ?? '');
  const [fault, setFault] = useState<string>();
  const [checking, setChecking] = useState(false);
  const check = useRef<AbortController>(undefined);
  useEffect(() => () => check.current?.abort(), []);

  function edit(typed: string) {
    check.current?.abort();
    setChecking(false);
    setFault(undefined);
    setText(typed);
  }

  async function submit() {
    edit(text);
    const { signal } = (check.current = new AbortController());
    setChecking(true);
    const found = await connect(text, signal);
    if (signal.aborted) return;
    setChecking(false);
    setFault(found);
    if (found) announce(found);
    else onConnected?.();
  }

  return (
    <>
      <Label variant="heading" style={styles.inset}>
        {LABEL}
      </Label>
      <TextInput
        aria-label={LABEL}
        placeholder="board.example.org"
        placeholderTextColor={useTheme().colors.muted}
        value={text}
        onChangeText={edit}
        onSubmitEditing={submit}
        maxLength={MAX_LENGTH}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        style={[styles.input, !!fault && styles.faulty]}
      />
      {fault && (
        <Label variant="note" tone="down" style={styles.inset}>
          {fault}
        </Label>
      )}
      <PillButton
        testID="server-connect"
        title={checking ? 'Checking…' : 'Connect'}
        disabled={checking}
        onPress={submit}
        style={styles.action}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  inset: { paddingHorizontal: CARD_PADDING },
  input: {
    ...TEXT_VARIANTS.body,
    minHeight: 50,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.track,
    color: colors.text,
    backgroundColor: colors.card,
  },
  faulty: { borderColor: colors.down },
  action: { minHeight: 52, marginTop: 8 },
}));
