import { TRAVEL_MODES } from '@morning-board/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LinkButton, PillButton } from '@Components/Buttons';
import { Choices } from '@Components/Choices';
import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { TimePicker } from '@Components/TimePicker';
import { Touchable } from '@Components/Touchable';
import { TOUCH_TARGET } from '@Constants/metrics';
import { inDemo } from '@Services/Backend/demo';
import { preferences } from '@Services/Saved/preferences';
import { closeSheet } from '@Services/sheets';

import { MARGIN_MINUTES } from './leaveBy';
import { changePlan, MODES, tripPlan, type TripPlan, WEEK } from './plan';

const MODE_OPTIONS = TRAVEL_MODES.map((value) => ({ value, title: MODES[value].title }));

/** Changes are saved as the sheet closes, however it does, so that together they cost one load. */
function useDraftPlan() {
  const [changes, setChanges] = useState<Partial<TripPlan>>();
  const [openedInDemo] = useState(inDemo);
  // The sheet also closes when its board goes, as by Delete data in another tab.
  const boardRemains = () => preferences.get().onboardingDone && inDemo() === openedInDemo;
  const save = useEffectEvent(() => changes && boardRemains() && changePlan(changes));
  useEffect(() => () => void save(), []);
  const change = (more: Partial<TripPlan>) => setChanges((earlier) => ({ ...earlier, ...more }));
  return [{ ...tripPlan.use(), ...changes }, change] as const;
}

function hintFor(arriveBy: string | undefined, weekdays: number[]) {
  if (!arriveBy) return 'With a time set, the card says when to leave.';
  if (weekdays.length === 0) return 'Tick the days on which you go.';
  if (arriveBy >= '12:00') return 'From noon, swap the card’s direction to see when to leave.';
  return `The card says when to leave, with ${MARGIN_MINUTES} minutes to spare.`;
}

export function TripSheet() {
  const [{ mode, arriveBy, weekdays }, change] = useDraftPlan();

  return (
    <>
      <Label role="heading" variant="subtitle">
        Your trip
      </Label>
      <Choices
        label="Way of travelling"
        options={MODE_OPTIONS}
        chosen={mode}
        onChoose={(chosen) => change({ mode: chosen })}
      />
      <TimePicker
        label="Be there by"
        value={arriveBy}
        onChange={(time) => change({ arriveBy: time, offerClosed: true })}
        testID="arrive-by-picker"
      />
      <Weekdays chosen={weekdays} onChange={(days) => change({ weekdays: days })} />
      <Row style={styles.hint}>
        <Label variant="caption" tone="muted" style={styles.hintText}>
          {hintFor(arriveBy, weekdays)}
        </Label>
        {!!arriveBy && (
          <LinkButton
            title="Remove time"
            onPress={() => change({ arriveBy: undefined, offerClosed: true })}
          />
        )}
      </Row>
      <PillButton title="Done" onPress={closeSheet} />
    </>
  );
}

const Weekdays = ({
  chosen,
  onChange,
}: {
  chosen: number[];
  onChange: (days: number[]) => void;
}) => (
  <Row wrap gap={0} role="group" aria-label="On these days" style={styles.week}>
    {WEEK.map(({ name, short, day }) => {
      const on = chosen.includes(day);
      return (
        <Touchable
          key={day}
          role="checkbox"
          aria-label={name}
          aria-checked={on}
          onPress={() =>
            onChange(on ? chosen.filter((other) => other !== day) : [...chosen, day].sort())
          }
          style={styles.day}
        >
          <Icon
            name={on ? 'checkbox' : 'square-outline'}
            size={24}
            tone={on ? 'commute' : 'muted'}
          />
          <Label variant="caption">{short}</Label>
        </Touchable>
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  hint: { minHeight: TOUCH_TARGET },
  hintText: { flex: 1 },
  // Seven targets then fit across the narrowest phone.
  week: { marginHorizontal: -12, justifyContent: 'space-evenly' },
  day: { alignItems: 'center', gap: 2, paddingVertical: 6 },
});
