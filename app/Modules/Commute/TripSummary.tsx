import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@Components/Buttons';
import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Tag } from '@Components/Tag';
import { Touchable } from '@Components/Touchable';
import { CARD_PADDING } from '@Constants/metrics';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { useMomentText } from '@Hooks/useMomentText';
import { useWindow } from '@Hooks/useWindow';
import { notify } from '@Services/notices';
import type { WithData } from '@Types/moduleState';
import { joinPresent } from '@Utils/text';

import { openTripSheet } from './openTripSheet';
import { changePlan } from './plan';
import { etaMinutes } from './rules';
import type { Trip } from './tripSource';
import type { Claims } from './useCommute';

export const SUMMARY_HEIGHT = 48;
/** On a narrower card the title drops its AM or PM, which the line below it still has. */
const FULL_TITLE_WIDTH = 370;

interface TripSummaryProps {
  trip: Trip;
  loaded: WithData<unknown>;
  /** Absent when the trip is outdated. */
  claims: Claims | undefined;
  /** Whether to offer a leave-by time. */
  offers: boolean;
}

function declineOffer() {
  changePlan({ offerClosed: true });
  notify('Tap the Commute card to set a time later.');
}

export function TripSummary({ trip, loaded, claims, offers }: TripSummaryProps) {
  const { fontScale } = useWindow();
  const narrow = useModuleSlot().width < FULL_TITLE_WIDTH;
  const leaveBy = claims?.leaveBy;
  return (
    <Row gap={0}>
      <Touchable
        aria-label="Change the trip or its leave-by time"
        onPress={openTripSheet}
        style={styles.summary}
      >
        <Label variant="hero" tone={claims ? 'text' : 'muted'}>
          {etaMinutes(trip.durationSec)}
          <Label variant="cardTitle" tone={claims ? 'text' : 'muted'}>
            {' min'}
          </Label>
        </Label>
        {claims ? <Traffic {...claims} /> : <Age {...loaded} />}
        {leaveBy && (
          <View style={[styles.end, { flexBasis: 96 * fontScale }]}>
            <Label variant="answer" tone={leaveBy.tone} style={styles.endText}>
              {narrow ? leaveBy.title.replace(/ [AP]M$/, '') : leaveBy.title}
            </Label>
            <Label variant="fine" tone="muted" style={styles.endText}>
              {narrow ? leaveBy.detail.replace(' · ', '\n') : leaveBy.detail}
            </Label>
          </View>
        )}
        {claims && offers && (
          <Label
            variant="fine"
            tone="commute"
            style={[styles.end, styles.endText, { flexBasis: 56 * fontScale }]}
          >
            Set leave-by time
          </Label>
        )}
      </Touchable>
      {claims && offers && (
        <Touchable aria-label="No leave-by time" onPress={declineOffer} style={styles.decline}>
          <Icon name="close" size={16} tone="muted" />
        </Touchable>
      )}
      {!claims && loaded.retry && <LinkButton title="Retry" onPress={loaded.retry} />}
    </Row>
  );
}

const Traffic = ({ traffic: { badge, figure, note }, arrive }: Claims) => (
  <View style={styles.traffic}>
    {!!figure && (
      <Row wrap gap={4}>
        {badge && <Tag {...badge} />}
        <Label variant="answer">{figure}</Label>
      </Row>
    )}
    {!!note && <Label variant="fine">{note}</Label>}
    <Label variant="fine" tone="muted">
      {arrive}
    </Label>
  </View>
);

function Age({ updatedAt, cause, retry }: WithData<unknown>) {
  const momentText = useMomentText();
  return (
    <View style={styles.age}>
      <Row gap={4}>
        <Icon name="time-outline" size={14} tone="warning" />
        <Label variant="answer" tone="warning" style={styles.traffic}>
          Updated {momentText(updatedAt)}
        </Label>
      </Row>
      <Label variant="fine" tone="muted">
        {cause ? joinPresent(' · ', cause, retry && 'trying again') : 'Checking the traffic'}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    // The heading's targets cover its top, so it reaches as far into the padding below.
    minHeight: SUMMARY_HEIGHT + 9,
    paddingBottom: 9,
    marginBottom: -9,
  },
  traffic: { flexShrink: 1 },
  age: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  end: { flexGrow: 1, flexShrink: 1 },
  endText: { textAlign: 'right' },
  decline: { alignItems: 'center', justifyContent: 'center', marginRight: -CARD_PADDING },
});
