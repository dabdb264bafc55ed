import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Tag } from '@Components/Tag';
import { Touchable } from '@Components/Touchable';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { joinPresent } from '@Utils/text';

import type { Advice } from './advice';
import { HourStrip } from './HourStrip';
import { RainBars } from './RainBars';
import type { Briefing } from './useBriefing';

/** With more tags than this, the line has no room left to say when. */
const MAX_TAGS_BESIDE_TIME = 2;

export function Forecast({ briefing }: { briefing: Briefing }) {
  const { open, toggle } = useModuleSlot();
  const { fontScale } = useWindowDimensions();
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
            {!!text && (
              <Label variant="line" numberOfLines={open || fontScale > 1 ? undefined : 1}>
                {text}
              </Label>
            )}
            {!!figures && (
              <Label variant="fine" tone="muted">
                {figures}
              </Label>
            )}
          </View>
          <RainBars hours={hours} />
        </Row>
        {advice && <AdviceLine advice={advice} open={open} />}
      </Touchable>
      {open && <HourStrip hours={hours} />}
    </>
  );
}

const AdviceLine = ({ advice: { line, tags, when }, open }: { advice: Advice; open: boolean }) => (
  <Row wrap gap={3}>
    <Label variant="answer" style={styles.line}>
      {line}
    </Label>
    {tags.map((hazard) => (
      <Tag key={hazard} text={hazard} tone="warning" />
    ))}
    {!!when && (open || tags.length <= MAX_TAGS_BESIDE_TIME) && (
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
  when: { marginLeft: 'auto' },
});
