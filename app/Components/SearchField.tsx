import { useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { CARD_PADDING, RADIUS } from '@Constants/metrics';
import { TEXT_VARIANTS } from '@Constants/typography';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { rememberTap, type Tap, tapOfTouch } from '@Services/taps';

import { IconButton } from './Buttons';
import { Icon } from './Icon';
import { Row } from './Row';

export const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
  maxLength?: number;
}

export function SearchField({
  label,
  text,
  onChange,
  maxLength = MAX_QUERY_LENGTH,
}: SearchFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const touch = useRef<Tap>(undefined);

  function focus() {
    setFocused(true);
    // The rising keyboard pushes other controls under the finger.
    if (touch.current) rememberTap(touch.current);
  }

  function blur() {
    setFocused(false);
    touch.current = undefined;
  }

  return (
    <Row
      onTouchStart={(event) => (touch.current = tapOfTouch(event))}
      style={[styles.field, focused && styles.focused]}
    >
      <Icon name="search" tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useTheme().colors.muted}
        value={text}
        onChangeText={onChange}
        onFocus={focus}
        onBlur={blur}
        maxLength={maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          title="Clear search"
          icon="close-circle"
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    paddingLeft: CARD_PADDING,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 4,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
