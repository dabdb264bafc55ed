import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@Hooks/useTheme';
import { usePreference } from '@Services/Saved/preferences';
import { timeOfDayText } from '@Utils/time';

import { ListRow } from './ListRow';

const isAndroid = Platform.OS === 'android';
const FIRST_TIME = '09:00';

export interface TimePickerProps {
  label: string;
  /** HH:mm, like the time that `onChange` is given. */
  value: string | undefined;
  onChange: (time: string) => void;
  testID?: string;
}

/** A row that opens the platform's picker: a dialog on Android, and a wheel below it on iOS. */
export function TimePicker({ label, value, onChange, testID }: TimePickerProps) {
  const clock = usePreference('clock');
  const { scheme } = useTheme();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        icon="alarm-outline"
        value={value ? timeOfDayText(value, clock) : 'Not set'}
        aria-expanded={picking}
        endIcon={picking ? 'chevron-up' : 'chevron-down'}
        onPress={() => {
          // The wheel has no button to accept what it opens on.
          if (!value && !isAndroid && !picking) onChange(FIRST_TIME);
          setPicking(!picking);
        }}
      />
      {picking && (
        <DateTimePicker
          testID={testID}
          mode="time"
          display={isAndroid ? 'default' : 'spinner'}
          themeVariant={scheme}
          is24Hour={clock === 'h24'}
          locale={clock === 'h24' ? 'en-GB' : 'en-US'}
          // A day on which no zone changes its clocks, so that every time exists.
          value={new Date(`2026-06-15T${value ?? FIRST_TIME}`)}
          onValueChange={(_event, time) => {
            if (isAndroid) setPicking(false);
            onChange(format(time, 'HH:mm'));
          }}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
