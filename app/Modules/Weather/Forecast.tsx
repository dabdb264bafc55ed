import { StyleSheet, View } from 'react-native';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Tag } from '@Components/Tag';
import { Touchable } from '@Components/Touchable';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { useWindow } from '@Hooks/useWindow';
import { joinPresent } from '@Utils/text';

import type { Advice } from './advice';
import { HourStrip } from './HourStrip';
import { RainBars } from './RainBars';
import type { Briefing } from './useBriefing';

/** The card widths from which the advice has room for a second tag, and the bars for their full size. */
const TWO_TAGS_WIDTH = 370;
const FULL_BARS_WIDTH = 340;

export function Forecast({ briefing }: { briefing: Briefing }) {
  const { open, toggle, width } = useModuleSlot();
  const { fontScale } = useWindow();
  const { temperature, text, high, low, feels, hours, advice } = briefing;
  const range = joinPresent(' ', high && `H ${high}`, low && `L ${low}`);
  const figures = joinPresent(' · ', range, feels && `feels ${feels}`);

  return (
    <>
      <Touchable
        aria-label="Hourly forecast"
        aria-expanded={open}
        onPress={toggle}
        style={styles.summary}
      >
        <Row wrap gap={10}>
          <Label variant="hero">{temperature}</Label>
          <View style={[styles.day, { flexBasis: 100 * fontScale }]}>
            {!!text && <Label variant="line">{text}</Label>}
            {!!figures && (
              <Label variant="fine" tone="muted">
                {figures}
              </Label>
            )}
          </View>
          <RainBars hours={hours} narrow={width < FULL_BARS_WIDTH} />
        </Row>
        {advice && (
          <AdviceLine
            advice={advice}
            saysWhen={open || advice.tags.length <= (width < TWO_TAGS_WIDTH ? 1 : 2)}
          />
        )}
      </Touchable>
      {open && <HourStrip hours={hours} />}
    </>
  );
}

/** Where tags leave no room to say when, the bars show it. */
const AdviceLine = ({
  advice: { line, tags, when },
  saysWhen,
}: {
  advice: Advice;
  saysWhen: boolean;
}) => (
  <Row wrap gap={2}>
    <Label variant="answer" style={styles.line}>
      {line}
    </Label>
    {tags.map((hazard) => (
      <Tag key={hazard} text={hazard} tone="warning" />
    ))}
    {!!when && saysWhen && (
      <Label variant="fine" tone="muted" style={styles.when}>
        {when}
      </Label>
    )}
  </Row>
);

const styles = StyleSheet.create({
  summary: { gap: 3 },
  day: { flexGrow: 1, flexShrink: 1 },
  line: { flexShrink: 1, marginRight: 1 },
  when: { marginLeft: 'auto', fontSize: 11 },
});
